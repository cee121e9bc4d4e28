import { describe, expect, it, vi } from 'vitest';
import { createErrorResponse } from '../SimulatedServer';
import type { VirtualPhone } from '../VirtualPhone';
import { createEmail, setUpPhones, syncPhones } from './phoneFixtures';

const { createPhone, createSignedInPhones, expireSession, interceptRequests, signIn } =
  setUpPhones();

describe('an exported file', () => {
  it.each([
    ['sign-out', (phone: VirtualPhone) => phone.account.signOut()],
    ['a 401', expireSession],
    ['account deletion', (phone: VirtualPhone) => phone.account.deleteData()],
  ])('is deleted on %s', async (_name, endSession) => {
    const phone = await signIn(createPhone(), createEmail());
    phone.hasSharedFiles = true;

    await endSession(phone);

    expect(phone.hasSharedFiles).toBe(false);
  });

  it("is deleted with a guest's data", async () => {
    const phone = createPhone();
    phone.hasSharedFiles = true;

    await phone.account.deleteData();

    expect(phone.hasSharedFiles).toBe(false);
  });
});

describe('deleting data', () => {
  it('keeps the account when the user confirmed as a guest, after a failed load', async () => {
    const [phone, otherPhone] = await createSignedInPhones();
    phone.setOnline(false);
    const readCollection = vi.spyOn(phone.storage, 'readCollection');
    readCollection.mockRejectedValue(new Error('SQLITE_BUSY'));
    phone.restart();
    await syncPhones(phone);
    expect(phone.account).toMatchObject({ loadStatus: 'failed', user: null });
    readCollection.mockRestore();

    await phone.account.deleteData();
    await syncPhones(otherPhone);

    expect(otherPhone.account.user).not.toBeNull();
  });

  it('keeps everything while offline', async () => {
    const phone = await signIn(createPhone(), createEmail());
    phone.setOnline(false);
    await phone.account.setFavourite('x', true);

    await expect(phone.account.deleteData()).rejects.toMatchObject({ code: 'network' });

    expect(phone.account).toMatchObject({ user: expect.anything(), pendingChangeCount: 1 });
  });

  it('removes unsent changes along with the account', async () => {
    const phone = await signIn(createPhone(), createEmail());
    const collection = `account/${phone.account.user?.uid}`;
    interceptRequests(phone, '/me/favourites', async () => createErrorResponse(503, 'unavailable'));
    await phone.account.setFavourite('x', true);

    await phone.account.deleteData();

    expect(await phone.storage.readCollection(collection)).toEqual([]);
  });

  it("signs out the account's other phones", async () => {
    const [first, second] = await createSignedInPhones();
    await first.account.deleteData();
    await syncPhones(second);
    expect(second.account.user).toBeNull();
  });
});
