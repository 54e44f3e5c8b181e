import { Directory, File, Paths } from 'expo-file-system';

/** Store the path and not this URI: an app update moves the document directory on iOS. */
function getUri(path) {
  return new File(Paths.document, path).uri;
}

async function copyFile(sourceUri, path) {
  const destination = new File(Paths.document, path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(sourceUri).copy(destination);
}

function deleteDirectory(path) {
  const directory = new Directory(Paths.document, path);
  if (directory.exists) directory.delete();
}

/** Files that the system never purges. Each `path` is relative to the document directory. */
export const documentFiles = { getUri, copyFile, deleteDirectory };
