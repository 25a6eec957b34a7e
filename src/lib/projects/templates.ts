import { joinPath } from '../paths';
import { DEFAULT_LANGUAGE_LEVEL, type BuildType } from './project';

/** Maven before 3.9 defaults to Surefire 2.12, which silently skips JUnit Jupiter tests. */
const SUREFIRE_VERSION = '3.5.6';

/** Every name has passed the validation in `names.ts`, so none needs escaping. */
export interface ProjectTemplate {
  name: string;
  buildType: BuildType;
  /** Empty for the unnamed package. */
  basePackage: string;
  mainClassName: string;
}

export interface TemplateFile {
  path: string;
  text: string;
}

export function getMainClass({ basePackage, mainClassName }: ProjectTemplate): string {
  return basePackage === '' ? mainClassName : `${basePackage}.${mainClassName}`;
}

/** Returns where the standard layout of `buildType` puts `mainClass`, relative to the build root. */
export function getMainSourcePath(buildType: BuildType, mainClass: string): string {
  const sourceRoot = buildType === 'plain' ? 'src' : 'src/main/java';
  const segments = mainClass.split('.');
  return joinPath(sourceRoot, ...segments.slice(0, -1), `${segments.at(-1)}.java`);
}

export function listEmptyDirectories({ buildType }: ProjectTemplate): string[] {
  return buildType === 'plain' ? [] : ['src/main/resources', 'src/test/java'];
}

export function renderProjectFiles(template: ProjectTemplate, tabWidth: number): TemplateFile[] {
  const mainSourcePath = getMainSourcePath(template.buildType, getMainClass(template));
  return [
    ...renderBuildFiles(template),
    { path: mainSourcePath, text: renderMainClass(template, tabWidth) },
    { path: '.gitignore', text: renderGitignore(template) },
  ];
}

export function renderBuildFiles(template: ProjectTemplate): TemplateFile[] {
  switch (template.buildType) {
    case 'plain':
      return [];
    case 'maven':
      return [{ path: 'pom.xml', text: renderPom(template) }];
    case 'gradle':
      return [
        { path: 'build.gradle', text: renderGradleBuild(template) },
        { path: 'settings.gradle', text: `rootProject.name = '${template.name}'\n` },
      ];
  }
}

function renderMainClass(
  { basePackage, mainClassName }: ProjectTemplate,
  tabWidth: number,
): string {
  const indent = ' '.repeat(tabWidth);
  const packageDeclaration = basePackage === '' ? '' : `package ${basePackage};\n\n`;
  return `${packageDeclaration}public class ${mainClassName} {
${indent}public static void main(String[] args) {
${indent}${indent}
${indent}}
}
`;
}

function renderGitignore({ buildType }: ProjectTemplate): string {
  return { plain: '/build/\n', maven: '/build/\n/target/\n', gradle: '/build/\n/.gradle/\n' }[
    buildType
  ];
}

/** Maven accepts only ASCII letters, digits, `_`, `-` and `.` in an identifier. */
function toMavenIdentifier(name: string, defaultIdentifier: string): string {
  return name.normalize('NFD').replace(/[^\w.-]/g, '') || defaultIdentifier;
}

function renderPom(template: ProjectTemplate): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<project xmlns="http://maven.apache.org/POM/4.0.0">
  <modelVersion>4.0.0</modelVersion>

  <groupId>${toMavenIdentifier(template.basePackage, 'com.example')}</groupId>
  <artifactId>${toMavenIdentifier(template.name, 'app')}</artifactId>
  <version>1.0-SNAPSHOT</version>

  <properties>
    <project.build.sourceEncoding>UTF-8</project.build.sourceEncoding>
    <maven.compiler.source>${DEFAULT_LANGUAGE_LEVEL}</maven.compiler.source>
    <maven.compiler.target>${DEFAULT_LANGUAGE_LEVEL}</maven.compiler.target>
    <exec.mainClass>${getMainClass(template)}</exec.mainClass>
  </properties>

  <build>
    <plugins>
      <plugin>
        <artifactId>maven-surefire-plugin</artifactId>
        <version>${SUREFIRE_VERSION}</version>
      </plugin>
    </plugins>
  </build>
</project>
`;
}

function renderGradleBuild(template: ProjectTemplate): string {
  return `plugins {
    id 'application'
}

repositories {
    mavenCentral()
}

dependencies {
}

java {
    sourceCompatibility = JavaVersion.VERSION_1_${DEFAULT_LANGUAGE_LEVEL}
}

application {
    mainClass = '${getMainClass(template)}'
}
`;
}
