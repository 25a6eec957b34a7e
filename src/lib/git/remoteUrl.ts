export interface Remote {
  /** Has no user information, query, fragment or trailing slash. */
  url: string;
  /** The host name, followed by the port unless it is the scheme's default. */
  host: string;
  /** Whether a token can be sent: over HTTPS, or to this device. */
  isConfidential: boolean;
  repositoryName: string;
  /** For a browser link, the names that its branch or tag can have, shortest first. */
  refNames: string[];
}

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const SSH_URL = /^(?:ssh|git|git\+ssh):\/\/(?:[^@/]+@)?([^:/]+)(?::\d+)?\/(.+)$/i;
const SCP_LIKE_URL = /^[\w.-]+@([^:/@]+):(?!\d+\/)\/?([^@]+)$/;
const USER_INFO = /^(https?:\/\/)?([^/:]*)(?::([^/]*))?@(.*)$/i;
const TOKEN_PREFIX = /^(gh[opsu]_|github_pat_|glpat-)/;

/** The first group is the repository. The second, if any, is a ref followed by a file path. */
const BROWSER_LINK_PATHS = [
  /^(\/.+?)\/-\/(?:(?:tree|blob|tags)\/(.+)|.*)$/,
  /^(\/[^/]+\/[^/]+)\/(?:tree|blob|releases\/tag|src\/branch|src\/tag)\/(.+)$/,
];
const OWNER_AND_NAME_PATH = /^(\/[^/]+\/[^/]+)\/(?:src\/(.+)|.*)$/;
const OWNER_AND_NAME_HOSTS = ['github.com', 'bitbucket.org'];

/** Parses an HTTP(S) repository URL as people paste it. Returns null for anything else. */
export function parseRemote(input: string): Remote | null {
  const url = suggestHttpsUrl(input) === null ? parseHttpUrl(cleanInput(input)) : null;
  if (url === null) return null;
  const path = url.pathname.replace(/\/+$/, '');
  if (path === '') return null;
  const host = url.host.replace(/^www\.(?=github\.com$)/, '');
  const [repositoryPath, refAndFilePath] = splitBrowserLink(host, path);
  const segments = refAndFilePath ? decodeComponent(refAndFilePath).split('/') : [];
  return {
    url: `${url.protocol}//${host}${repositoryPath}`,
    host,
    isConfidential: url.protocol === 'https:' || LOOPBACK_HOSTS.includes(url.hostname),
    repositoryName: decodeComponent(repositoryPath.replace(/\/?\.git$/, '').replace(/.*\//, '')),
    refNames: segments.map((_, index) => segments.slice(0, index + 1).join('/')),
  };
}

/** Returns the HTTPS form of an SSH or `git://` URL, or null if `input` is neither. */
export function suggestHttpsUrl(input: string): string | null {
  const text = cleanInput(input);
  const match = SSH_URL.exec(text) ?? SCP_LIKE_URL.exec(text);
  return match && `https://${match[1]}/${match[2]}`;
}

/** Separates `user:token@` from an HTTP(S) URL. Returns null if `input` has none. */
export function splitUserInfo(
  input: string,
): { url: string; username: string; token: string } | null {
  const match = suggestHttpsUrl(input) === null ? USER_INFO.exec(cleanInput(input)) : null;
  if (match === null) return null;
  const [, scheme = '', user, password = '', location] = match;
  const url = scheme + location;
  return TOKEN_PREFIX.test(user)
    ? { url, username: '', token: user }
    : { url, username: decodeComponent(user), token: decodeComponent(password) };
}

/** Phone keyboards insert a space after a period, and instructions include the command. */
function cleanInput(input: string): string {
  return input.replace(/^\s*git\s+clone\s/i, '').replace(/[\s\u200b]/g, '');
}

function parseHttpUrl(text: string): URL | null {
  if (!SCHEME.test(text)) {
    const hostname = text.replace(/(:\d+)?(\/.*)?$/, '');
    if (LOOPBACK_HOSTS.includes(hostname)) return parseHttpUrl(`http://${text}`);
    return hostname.includes('.') ? parseHttpUrl(`https://${text}`) : null;
  }
  try {
    const url = new URL(text);
    return url.protocol === 'https:' || url.protocol === 'http:' ? url : null;
  } catch {
    return null;
  }
}

function splitBrowserLink(host: string, path: string): [string, string | undefined] {
  if (path.endsWith('.git')) return [path, undefined];
  const patterns = OWNER_AND_NAME_HOSTS.includes(host)
    ? [...BROWSER_LINK_PATHS, OWNER_AND_NAME_PATH]
    : BROWSER_LINK_PATHS;
  const match = patterns.map((pattern) => pattern.exec(path)).find(Boolean);
  return match ? [match[1], match[2]] : [path, undefined];
}

/** A `%` that starts no escape sequence is a literal character, as it is for Git. */
function decodeComponent(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
