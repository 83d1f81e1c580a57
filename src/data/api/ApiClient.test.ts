import { buildAccount } from '../../../test/factories/account';
import { buildPickedFile } from '../../../test/factories/file';
import { Refusal } from '../../../test/StubServer';
import { setUpTestApp } from '../../../test/TestApp';
import { ApiError, ConnectionError } from './ApiError';
import { SignedOutError } from './TokenSession';

const app = setUpTestApp();

const UNAUTHENTICATED = new Refusal({
  status: 401,
  code: 'unauthenticated',
  detail: 'Please sign in again.',
});

it('shares one refresh among requests refused with 401', async () => {
  const { api, session } = app.createDependencies().backend;
  await session.saveTokens({
    accessToken: 'expired',
    refreshToken: 'refresh-token',
  });
  app.server.stub('get', '/account', call =>
    call.authorization === 'Bearer expired' ? UNAUTHENTICATED : buildAccount(),
  );

  await Promise.all([1, 2, 3].map(() => api.request('get', '/account', {})));

  expect(app.server.listCalls('post', '/auth/refresh')).toHaveLength(1);
});

it('ends the session when the refresh is refused', async () => {
  const { api, session } = app.createDependencies().backend;
  session.onExpired = jest.fn();
  app.server.stub('post', '/auth/refresh', UNAUTHENTICATED);

  await expect(api.request('get', '/account', {})).rejects.toThrow(ApiError);

  expect(session.onExpired).toHaveBeenCalledTimes(1);
  expect(app.tokenStorage.refreshToken).toBeNull();
});

it('keeps the session when the refresh gets no answer', async () => {
  const { api } = app.createDependencies().backend;
  app.server.isDown = true;

  await expect(api.request('get', '/account', {})).rejects.toThrow(
    ConnectionError,
  );

  expect(app.tokenStorage.refreshToken).toBe('refresh-token');
});

it('stores no token from a refresh that finishes after sign-out', async () => {
  const { api, session } = app.createDependencies().backend;
  app.server.stub('post', '/auth/refresh', async () => {
    await session.revokeTokens();
    return { accessToken: 'late', refreshToken: 'late' };
  });

  await expect(api.request('get', '/account', {})).rejects.toThrow(
    SignedOutError,
  );

  expect(app.tokenStorage.refreshToken).toBeNull();
});

it('repeats a query parameter for each element of an array', async () => {
  const { api } = app.createDependencies().backend;
  app.server.stub('get', '/requests', { items: [], nextCursor: null });

  await api.request('get', '/requests', {
    query: { status: ['declined', 'cancelled'] },
  });

  expect(
    app.server.listCalls('get', '/requests')[0]?.query.getAll('status'),
  ).toEqual(['declined', 'cancelled']);
});

it('returns the stored image of an upload', async () => {
  const { api } = app.createDependencies().backend;
  app.server.stub('post', '/images', {
    id: 'image-1',
    imageUrl: '/image',
    thumbnailUrl: '/thumbnail',
  });

  const image = await api.uploadFile('/images', buildPickedFile());

  expect(image.id).toBe('image-1');
});
