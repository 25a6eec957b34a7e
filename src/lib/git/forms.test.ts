import { cloneFormSchema, identitySchema } from './forms';

const VALUES = {
  url: 'example.com/team/chess',
  branch: '',
  username: '',
  token: '',
  projectName: '',
};

test('prefers a typed branch to the one in a browser link', () => {
  const values = { ...VALUES, url: 'github.com/team/chess/tree/main', branch: ' topic ' };

  expect(cloneFormSchema.parse(values).refNames).toEqual(['topic']);
});

test('binds a pasted token to the host, without its stray spaces', () => {
  const { credential } = cloneFormSchema.parse({ ...VALUES, token: ' secret\n' });

  expect(credential).toEqual({ remoteHost: 'example.com', username: '', token: 'secret' });
});

test('refuses a token for a plain HTTP URL', () => {
  const values = { ...VALUES, url: 'http://example.com/team/chess', token: 'secret' };

  expect(cloneFormSchema.safeParse(values).error?.issues).toMatchObject([
    { path: ['token'], message: 'GIT_TOKEN_NEEDS_HTTPS' },
  ]);
});

test("refuses an author name that would break a commit's header", () => {
  const { error } = identitySchema.safeParse({ name: 'A <B>', email: 'a@example.com' });

  expect(error?.issues).toMatchObject([{ message: 'GIT_AUTHOR_INVALID' }]);
});
