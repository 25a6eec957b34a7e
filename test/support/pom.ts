/** Returns the POM of `example:sample:1`, with `content` on line 6. */
export function renderPom(content = ''): string {
  return `<project>
  <modelVersion>4.0.0</modelVersion>
  <groupId>example</groupId>
  <artifactId>sample</artifactId>
  <version>1</version>
  ${content}
</project>
`;
}

/** Each of `dependencies` is `groupId:artifactId:version`, optionally followed by `:scope`. */
export function renderDependencies(...dependencies: string[]): string {
  const elements = dependencies.map((dependency) => {
    const [groupId, artifactId, version, scope = 'compile'] = dependency.split(':');
    return `<dependency><groupId>${groupId}</groupId><artifactId>${artifactId}</artifactId><version>${version}</version><scope>${scope}</scope></dependency>`;
  });
  return `<dependencies>${elements.join('\n')}</dependencies>`;
}
