import type { ArtifactIndex, IndexedArtifact } from '@/api/artifactIndex';
import { AppError } from '@/lib/errors';

const FIXED_RECORDS = [
  'com.google.code.gson:gson:2.10.1',
  'com.fasterxml.jackson.core:jackson-databind:2.17.2',
  'com.google.guava:guava:33.3.1-jre',
  'com.h2database:h2:2.3.232',
  'com.squareup.retrofit2:converter-gson:2.11.0',
  'commons-io:commons-io:2.16.1',
  'org.apache.commons:commons-csv:1.10.0',
  'org.apache.commons:commons-lang3:3.17.0',
  'org.assertj:assertj-core:3.26.3',
  'org.json:json:20240303',
  'org.junit.jupiter:junit-jupiter:5.10.2',
  'org.projectlombok:lombok:1.18.34',
];

/** Searches fixed records, or fails as `outcome` says. */
export class FakeArtifactIndex implements ArtifactIndex {
  outcome: 'found' | 'timeout' | 'refused' = 'found';

  async searchArtifacts(query: string): Promise<IndexedArtifact[]> {
    if (this.outcome === 'timeout')
      throw new AppError('ARTIFACT_INDEX_TIMEOUT', 'Simulated timeout');
    if (this.outcome === 'refused') {
      throw new AppError('ARTIFACT_INDEX_REFUSED', 'Simulated refusal', { status: 503 });
    }
    const words = query.toLowerCase().trim().split(/\s+/);
    return FIXED_RECORDS.filter((record) => words.every((word) => record.includes(word))).map(
      (record) => {
        const [groupId, artifactId, latestVersion] = record.split(':');
        return { groupId, artifactId, latestVersion };
      },
    );
  }
}
