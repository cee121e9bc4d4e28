import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAsset(assetId: number): Promise<Uint8Array<ArrayBuffer>> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`Asset ${name} has no localUri`);
  return new File(localUri).bytes();
}
