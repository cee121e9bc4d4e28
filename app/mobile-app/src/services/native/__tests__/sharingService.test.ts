import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sharingService } from '../sharingService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareJson(json: string) {
  await sharingService.shareJsonFile('data.json', json);
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

describe('sharingService', () => {
  it('replaces an earlier file of the same name', async () => {
    await shareJson('[1, 2]');

    expect(await (await shareJson('[]')).text()).toBe('[]');
  });

  it('deletes the files that it has shared', async () => {
    const file = await shareJson('[]');

    await sharingService.deleteSharedFiles();

    expect(file.exists).toBe(false);
  });

  it('accepts a deletion when no shared file exists', async () => {
    await sharingService.deleteSharedFiles();

    await expect(sharingService.deleteSharedFiles()).resolves.toBeUndefined();
  });
});
