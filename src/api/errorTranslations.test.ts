import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { i18n } from '@/lib/i18n';

import { getErrorCodeMessage } from './errors';

const SERVER_PACKAGE_DIRECTORY = path.join(__dirname, '../../server/basta');

/** The forms in which the server's source names an error code. Each captures the code. */
const CODE_PATTERNS = [
  /\(\s*[45]\d\d,\s*"(\w+)"/g, // ApiError(409, "code", …)
  /FieldValueError\(\s*"(\w+)"/g, // FieldValueError("code", …)
  /InvalidFieldsError\(\s*\{[^:}]+: "(\w+)"/g, // InvalidFieldsError({"field": "code"})
  /limits\.parse\("[^"]+"\),\s*"(\w+)"/g, // RateLimit(name, limits.parse("5/hour"), "code")
];

function readServerSource(): string {
  return readdirSync(SERVER_PACKAGE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.py'))
    .map((fileName) => readFileSync(path.join(SERVER_PACKAGE_DIRECTORY, fileName), 'utf8'))
    .join('\n');
}

test.each(CODE_PATTERNS)('every server error code of the form %s has a translation', (pattern) => {
  const codes = Array.from(readServerSource().matchAll(pattern), ([, code = '']) => code);
  const fallbackMessage = i18n.t('errors:unknown');

  expect(codes).not.toEqual([]);
  expect(codes.filter((code) => getErrorCodeMessage(code) === fallbackMessage)).toEqual([]);
});
