// Checks that the export in dist/ has no module from dev/, and that Android's fits argv[2] KB.
const assert = require("node:assert/strict");
const { readFileSync, statSync } = require("node:fs");

const readExportJson = (path) => JSON.parse(readFileSync(`dist/${path}`, "utf8"));
const { android, ios } = readExportJson("metadata.json").fileMetadata;

for (const { bundle } of [android, ios]) {
  const { sources } = readExportJson(`${bundle}.map`);
  assert(
    sources.includes("/AppRoot.jsx"),
    `The source paths of ${bundle} are not relative to the project`,
  );
  assert.deepEqual(
    sources.filter((source) => source.startsWith("/dev/")),
    [],
  );
}

const androidPaths = new Set([android.bundle, ...android.assets.map((asset) => asset.path)]);
const sizeKb = Math.ceil(
  [...androidPaths].reduce((total, path) => total + statSync(`dist/${path}`).size, 0) / 1024,
);
const maxSizeKb = Number(process.argv[2]);
console.log(`Android export, bytecode plus assets: ${sizeKb} KB (limit ${maxSizeKb} KB)`);
assert(sizeKb <= maxSizeKb, "The Android export exceeds its size limit");
