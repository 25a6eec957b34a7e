export interface IndexedArtifact {
  groupId: string;
  artifactId: string;
  /** The index can lag behind the repository, whose metadata is the authority for versions. */
  latestVersion: string;
}

/** A searchable index of published libraries. */
export interface ArtifactIndex {
  /**
   * Finds libraries by the words of `query`, best match first. CANCELLED, OFFLINE,
   * ARTIFACT_INDEX_TIMEOUT, ARTIFACT_INDEX_REFUSED, ARTIFACT_INDEX_INVALID_RESPONSE.
   */
  searchArtifacts(query: string, signal: AbortSignal): Promise<IndexedArtifact[]>;
}

export const ARTIFACT_INDEX_TIMEOUT_MS = 15_000;
