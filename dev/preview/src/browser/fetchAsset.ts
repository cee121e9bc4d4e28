import { Asset } from 'expo-asset';

export async function fetchAsset(assetId: number): Promise<ArrayBuffer> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  if (!response.ok) throw new Error(`${response.url} responded with status ${response.status}`);
  return response.arrayBuffer();
}
