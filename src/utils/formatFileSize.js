/** Formats a size in decimal units, as phones do: "640 KB", "12.4 MB", "1.2 GB". */
export function formatFileSize(sizeBytes) {
  if (sizeBytes < 1e6) {
    return `${Math.ceil(sizeBytes / 1e3)} KB`;
  }
  return sizeBytes < 1e9
    ? `${(sizeBytes / 1e6).toFixed(1)} MB`
    : `${(sizeBytes / 1e9).toFixed(1)} GB`;
}
