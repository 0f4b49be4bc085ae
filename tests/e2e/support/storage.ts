/** Runs in a page of the app's origin, once the app has let go of its files. */
export async function replaceInStorage([from, to]) {
  const folders = [await navigator.storage.getDirectory()];
  for (const folder of folders) {
    for await (const entry of folder.values()) {
      if (entry.kind === 'directory') {
        folders.push(entry);
        continue;
      }
      const text = new TextDecoder('latin1').decode(await (await entry.getFile()).arrayBuffer());
      const file = await entry.createWritable({ keepExistingData: true });
      for (const { index } of text.matchAll(new RegExp(from, 'g'))) {
        await file.write({ type: 'write', position: index, data: to });
      }
      await file.close();
    }
  }
}
