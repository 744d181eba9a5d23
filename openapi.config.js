/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/shared/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/shared/api/generated.ts',
  exportName: 'api',
  hooks: true,
  encodePathParams: true,
  filterEndpoints: (_name, operation) => !operation.path.startsWith('/operations/'),
};
