// Checks that the export in dist/, made with --source-maps, has no module from dev/.
const assert = require("node:assert/strict");
const { readFileSync } = require("node:fs");

const readExportJson = (path) => JSON.parse(readFileSync(`dist/${path}`, "utf8"));

for (const { bundle } of Object.values(readExportJson("metadata.json").fileMetadata)) {
  const { sources } = readExportJson(`${bundle}.map`);
  assert(
    sources.includes("/AppRoot.jsx"),
    `The source paths of ${bundle} are not project-relative`,
  );
  assert.deepEqual(
    sources.filter((source) => source.startsWith("/dev/")),
    [],
  );
}
