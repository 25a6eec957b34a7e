import { AxiosError, create, isAxiosError, isCancel } from 'axios';
import { z } from 'zod';
import { parseCoordinates } from '@/lib/build/coordinates';
import { AppError } from '@/lib/errors';
import { ARTIFACT_INDEX_TIMEOUT_MS, type ArtifactIndex } from '../artifactIndex';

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
      const solrQuery = buildSolrQuery(query);
      if (solrQuery === '') return [];
      try {
        const { data } = await http.get(SEARCH_URL, {
          params: { q: solrQuery, rows: MAX_RESULT_COUNT, wt: 'json' },
          timeout: ARTIFACT_INDEX_TIMEOUT_MS,
          signal,
        });
        return responseSchema.parse(data).response.docs.map(({ g, a, latestVersion, v }) => ({
          groupId: g,
          artifactId: a,
          latestVersion: latestVersion ?? v ?? '',
        }));
      } catch (error) {
        throw convertError(error);
      }
    },
  };
}

/** Drops Solr's operators from `query`. The endpoint rejects words that no operator joins. */
function buildSolrQuery(query: string): string {
  const library = parseCoordinates(query);
  if (library) return `g:${library.groupId} AND a:${library.artifactId}`;
  const words = query.toLowerCase().match(/\w[\w.-]*/g) ?? [];
  // The index holds a hyphenated artifactId as one term.
  return words.length > 1 ? `(${words.join(' AND ')}) OR a:${words.join('-')}` : words.join('');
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
