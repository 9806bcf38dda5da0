import type { Firestore } from 'firebase-admin/firestore';

/** Every document at any depth, found by walking the database rather than from a list of collections. */
export async function allDocuments(parent: Pick<Firestore, 'listCollections'>) {
  const found: Record<string, FirebaseFirestore.DocumentData> = {};
  for (const collection of await parent.listCollections()) {
    for (const document of (await collection.get()).docs)
      found[document.ref.path] = document.data();
    // Also lists documents that are gone but still have collections under them.
    for (const below of await Promise.all((await collection.listDocuments()).map(allDocuments)))
      Object.assign(found, below);
  }
  return found;
}
