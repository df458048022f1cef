const DOWNLOAD_START_MS = 60_000;

export async function shareFile({ fileName, mimeType, content }) {
  const href = URL.createObjectURL(new Blob([content].flat(), { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
