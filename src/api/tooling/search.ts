import type { TypeKind } from '@/lib/files/fileNode';
import type { FindOptions, FindResult } from '@/lib/find/findMatch';
import type { Range } from '@/lib/lsp/types';
import { defineRequest } from '../rpc/protocol';

interface FindParams extends FindOptions {
  /** By path, the dirty buffers that the server does not hold as open documents. */
  unsavedTexts: Record<string, string>;
}

/** INVALID_PATTERN, PATTERN_TOO_COMPLEX, INVALID_FILE_MASK. */
export const findRequest = defineRequest<FindParams, FindResult>('search/find');

/** Returns by path the kind of the type that each source file is named after, if it declares one. */
export const typeKindsRequest = defineRequest<
  { paths: string[] },
  Partial<Record<string, TypeKind>>
>('search/typeKinds');

/** Returns where sources name the package whose files are in `directories`, or a subpackage of it. */
export const packageReferencesRequest = defineRequest<
  { packageName: string; directories: string[] },
  { uri: string; ranges: Range[] }[]
>('search/packageReferences');
