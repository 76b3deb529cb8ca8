export class StorageReadError extends Error {
  override name = 'StorageReadError';
}

export class StorageWriteError extends Error {
  override name = 'StorageWriteError';
}

/** The stored format version is newer than this build supports. */
export class UnsupportedFormatError extends Error {
  override name = 'UnsupportedFormatError';
}
