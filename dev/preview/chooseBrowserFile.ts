export async function chooseBrowserFile(): Promise<{ name: string; bytes: Uint8Array } | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file && { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}
