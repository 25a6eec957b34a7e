import { AxiosError, create, isAxiosError, isCancel } from 'axios';
import { z } from 'zod';
import { parseCoordinates } from '@/lib/build/coordinates';
import { AppError } from '@/lib/errors';
import {
  ARTIFACT_INDEX_TIMEOUT_MS,
  type ArtifactIndex,
  type IndexedArtifact,
} from '../artifactIndex';

const SEARCH_URL = 'https://central.sonatype.com/solrsearch/select';
const MAX_RESULT_COUNT = 40;

const responseSchema = z.object({
  response: z.object({
    docs: z.array(
      z.object({
        g: z.string(),
        a: z.string(),
        latestVersion: z.string().nullish(),
        v: z.string().nullish(),
      }),
    ),
  }),
});

/** Searches Maven Central through its Solr API. */
export function createMavenCentralIndex(http = create()): ArtifactIndex {
  return {
    async searchArtifacts(query, signal) {
      // Only words are kept, so that no typed character acts as a Solr operator.
      const words = query.toLowerCase().match(/\w[\w.-]*/g);
      if (!words || parseCoordinates(query)) return [];
      try {
        const { data } = await http.get(SEARCH_URL, {
          params: { q: buildSolrQuery(words), rows: MAX_RESULT_COUNT, wt: 'json' },
          timeout: ARTIFACT_INDEX_TIMEOUT_MS,
          signal,
        });
        const artifacts = responseSchema
          .parse(data)
          .response.docs.map(({ g, a, latestVersion, v }) => ({
            groupId: g,
            artifactId: a,
            latestVersion: latestVersion ?? v ?? '',
          }));
        return sortByRelevance(artifacts, words);
      } catch (error) {
        throw convertError(error);
      }
    },
  };
}

function buildSolrQuery(words: string[]): string {
  // The index holds a hyphenated artifactId as one term.
  return words.length > 1 ? `(${words.join(' AND ')}) OR a:${words.join('-')}` : words[0];
}

/** The index's own order can put forks before the library whose name and group match `words`. */
function sortByRelevance(artifacts: IndexedArtifact[], words: string[]): IndexedArtifact[] {
  const getScore = ({ groupId, artifactId }: IndexedArtifact): number =>
    (artifactId === words.join('-') ? 2 : 0) + (groupId.includes(words[0]) ? 1 : 0);
  return [...artifacts].sort((left, right) => getScore(right) - getScore(left));
}

function convertError(error: unknown): AppError {
  if (isCancel(error)) return new AppError('CANCELLED', 'The search was aborted');
  if (!isAxiosError(error)) return new AppError('ARTIFACT_INDEX_INVALID_RESPONSE', String(error));
  if (error.response) {
    return new AppError('ARTIFACT_INDEX_REFUSED', error.message, { status: error.response.status });
  }
  const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
  return new AppError(isTimeout ? 'ARTIFACT_INDEX_TIMEOUT' : 'OFFLINE', error.message);
}
