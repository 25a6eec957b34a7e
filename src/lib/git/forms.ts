import { z } from 'zod';
import { deriveProjectName } from '../projects/deriveProjectName';
import { normalizeName, validateProjectName } from '../projects/names';
import { parseRemote, suggestHttpsUrl } from './remoteUrl';

/** Returns an error code unless `parseRemote` accepts `input`. */
export function validateRemoteUrl(input: string): string | null {
  if (input.trim() === '') return 'GIT_URL_REQUIRED';
  if (suggestHttpsUrl(input) !== null) return 'GIT_UNSUPPORTED_REMOTE';
  return parseRemote(input) === null ? 'GIT_URL_INVALID' : null;
}

/** In each schema here, a validation message is an error code. */
export const cloneFormSchema = z
  .object({
    url: z.string(),
    branch: z.string().transform(normalizeName),
    username: z.string().trim(),
    token: z.string().trim(),
    /** Empty to derive it from the repository's name. */
    projectName: z.string().transform(normalizeName),
  })
  .transform(({ url, branch, username, token, projectName }, context) => {
    function rejectField(name: string, errorCode: string | null): never {
      context.addIssue({ code: 'custom', path: [name], message: errorCode ?? 'GIT_URL_INVALID' });
      return z.NEVER;
    }

    const remote = parseRemote(url);
    if (remote === null) return rejectField('url', validateRemoteUrl(url));
    if (token !== '' && !remote.isConfidential)
      return rejectField('token', 'GIT_TOKEN_NEEDS_HTTPS');
    const name = projectName || deriveProjectName(remote.repositoryName);
    const nameErrorCode = validateProjectName(name, []);
    if (nameErrorCode !== null) return rejectField('projectName', nameErrorCode);
    return {
      url: remote.url,
      refNames: branch === '' ? remote.refNames : [branch],
      credential: token === '' ? null : { remoteHost: remote.host, username, token },
      projectName: name,
    };
  });

export type CloneFormValues = z.input<typeof cloneFormSchema>;
export type CloneRequest = z.output<typeof cloneFormSchema>;

export const credentialFormSchema = z.object({
  username: z.string().trim(),
  token: z.string().trim().min(1, 'GIT_TOKEN_REQUIRED'),
});

export const identitySchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'NAME_REQUIRED')
    .regex(/^[^<>\n]*$/, 'GIT_AUTHOR_INVALID'),
  email: z
    .string()
    .trim()
    .pipe(z.email({ pattern: z.regexes.html5Email, error: 'GIT_EMAIL_INVALID' })),
});

export type Identity = z.output<typeof identitySchema>;

export const commitFormSchema = identitySchema.extend({
  message: z.string().trim().min(1, 'GIT_MESSAGE_REQUIRED'),
});
