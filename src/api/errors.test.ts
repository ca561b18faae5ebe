import { i18n } from '@/lib/i18n';
import { apiMock } from '@/testing/apiMock';

import { apiClient } from './client';
import { ApiError, applyFieldErrors, getErrorMessage } from './errors';

function createError(code: string, fieldErrors?: Record<string, string>): ApiError {
  return new ApiError({ code, message: 'For developers.', fieldErrors });
}

afterEach(() => i18n.changeLanguage('en'));

describe('a failed request', () => {
  it("rejects with the server's code, status and field errors", async () => {
    const body = { code: 'validation_failed', message: '', fieldErrors: { title: 'too_short' } };
    apiMock.onGet('/resource').reply(422, body);

    await expect(apiClient.get('/resource')).rejects.toMatchObject({ ...body, status: 422 });
  });

  it('rejects with network_error when the server is unreachable', async () => {
    apiMock.onGet('/resource').networkError();

    await expect(apiClient.get('/resource')).rejects.toMatchObject({ code: 'network_error' });
  });

  it('rejects with timeout when no response arrives in time', async () => {
    apiMock.onGet('/resource').timeout();

    await expect(apiClient.get('/resource')).rejects.toMatchObject({ code: 'timeout' });
  });

  it("rejects with service_unavailable for a proxy's error page", async () => {
    apiMock.onGet('/resource').reply(502, '<html>Bad Gateway</html>');

    await expect(apiClient.get('/resource')).rejects.toMatchObject({ code: 'service_unavailable' });
  });
});

describe('getErrorMessage', () => {
  it('translates a general code into the current language', async () => {
    await i18n.changeLanguage('ar');

    expect(getErrorMessage(createError('member_blocked'))).toBe('لا يمكنك مراسلة هذا العضو');
  });

  it("finds a code in a feature's namespace", () => {
    i18n.addResource('en', 'chat', 'errors.example_code', 'An example.');

    expect(getErrorMessage(createError('example_code'))).toBe('An example.');
  });

  it.each([createError('unlisted_code'), new TypeError('x is undefined')])(
    'hides the technical text of %p',
    (error) => {
      expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
    },
  );
});

describe('applyFieldErrors', () => {
  it('sets translated errors and focuses the first field in form order', () => {
    const setError = jest.fn();
    const error = createError('validation_failed', { wants: 'required', title: 'too_long' });

    applyFieldErrors(error, setError, ['title', 'wants']);

    expect(setError.mock.calls).toEqual([
      ['title', { type: 'server', message: 'This is too long.' }, { shouldFocus: true }],
      ['wants', { type: 'server', message: 'Fill this in.' }, { shouldFocus: false }],
    ]);
  });

  it('returns false when no error belongs to a field of the form', () => {
    const error = createError('validation_failed', { clientId: 'invalid' });

    expect(applyFieldErrors(error, jest.fn(), ['title'])).toBe(false);
  });
});
