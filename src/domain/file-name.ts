/** Replaces each character outside `[A-Za-z0-9_-]` with an underscore. */
export function sanitizeFileName(patientId: string): string {
  return patientId.replace(/[^A-Za-z0-9_-]/gu, '_');
}

/** Returns the stored names that a record with `patientId` can have, without regard to case. */
export function getCandidateFileNames(patientId: string, fileNames: readonly string[]): string[] {
  const pattern = new RegExp(`^${sanitizeFileName(patientId)}(-[1-9]\\d*)?\\.json$`, 'i');
  return fileNames.filter((fileName) => pattern.test(fileName));
}

/** Returns the first of `ID.json`, `ID-2.json`, … that is unused, without regard to case. */
export function findUnusedFileName(patientId: string, fileNames: readonly string[]): string {
  const usedNames = new Set(fileNames.map((fileName) => fileName.toLowerCase()));
  const baseName = sanitizeFileName(patientId);
  let fileName = `${baseName}.json`;
  for (let suffix = 2; usedNames.has(fileName.toLowerCase()); suffix += 1) {
    fileName = `${baseName}-${suffix}.json`;
  }
  return fileName;
}
