import {createTemporaryProject} from './temporaryProject';

let project;

beforeEach(() => {
  project = createTemporaryProject();
});

afterEach(() => project.removeDirectory());

test.each([
  'API_URL=https://api.example.com',
  'API_URL="https://api.example.com:8443/v1"\n',
  "export API_URL = 'https://api.example.com'\n",
  '# API_URL=http://localhost:3000\r\nAPI_URL=https://api.example.com\r\n',
])('accepts %j', text => {
  project.writeFile('.env', text);

  expect(project.runScript('checkApiUrl.mjs').status).toBe(0);
});

test.each([
  ['API_URL=http://localhost:3000', 'http://localhost:3000'],
  ['API_URL=api.example.com', 'api.example.com'],
  ['API_URL=https://:443', 'https://:443'],
  ['API_URL=https://example.com # live', 'https://example.com # live'],
  ['API_URL=https://example.com ', 'https://example.com '],
  ['API_URL=https://example.com\nAPI_URL=http://localhost', 'http://localhost'],
  ['# API_URL=https://example.com', ''],
])('refuses %j and prints the value', (text, value) => {
  project.writeFile('.env', text);

  expect(project.runScript('checkApiUrl.mjs')).toMatchObject({
    status: 1,
    stderr: `error: API_URL in .env must be an https URL, received "${value}"\n`,
  });
});

test('refuses a missing .env', () => {
  expect(project.runScript('checkApiUrl.mjs')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('API_URL in .env must be an https URL'),
  });
});

test('checks the file that ENVFILE selects', () => {
  project.writeFile('.env', 'API_URL=https://api.example.com');
  project.writeFile('.env.local', 'API_URL=http://localhost:3000');

  const {stderr} = project.runScript('checkApiUrl.mjs', {
    env: {ENVFILE: '.env.local'},
  });

  expect(stderr).toContain('API_URL in .env.local must be an https URL');
});
