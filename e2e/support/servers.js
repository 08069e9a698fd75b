import { expect } from "@playwright/test";
import { simpleParser } from "mailparser";
import { execFile, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import serveStaticFiles from "serve-handler";
import { SMTPServer } from "smtp-server";

const SERVER_DIRECTORY = path.resolve("server");
const HOST = "127.0.0.1";

const getExecutable = (name) => path.join(SERVER_DIRECTORY, ".venv/bin", name);

const listenOnFreePort = async (server) => {
  await once(server.listen(0, HOST), "listening");
  return server.address().port;
};

const findFreePort = async () => {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), "close");
  return port;
};

/** Serves the browser preview that `npm run export:preview` wrote. */
export const startPreviewServer = async () => {
  const options = { public: "dev/dist", rewrites: [{ source: "**", destination: "/index.html" }] };
  const server = createServer((request, response) => serveStaticFiles(request, response, options));
  return { url: `http://${HOST}:${await listenOnFreePort(server)}`, stop: () => server.close() };
};

const startSmtpServer = async () => {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData: async (stream, _session, accept) => {
      messages.push(await simpleParser(stream));
      accept();
    },
  });
  return {
    messages,
    port: await listenOnFreePort(smtpServer.server),
    stop: () => smtpServer.close(),
  };
};

/** Starts the production entry point under gunicorn, on a new database and a real SMTP server. */
export const startApiServer = async () => {
  const smtpServer = await startSmtpServer();
  const port = await findFreePort();
  const url = `http://${HOST}:${port}`;
  const uploadDirectory = await mkdtemp(path.join(tmpdir(), "homerow-uploads-"));
  const databaseUrl = new URL(process.env.TEST_DATABASE_URL ?? "postgresql:///homerow_test");
  databaseUrl.pathname += `_${randomBytes(4).toString("hex")}`;
  const processOptions = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl.href,
      REDIS_URL: "",
      SECRET_KEY: randomBytes(32).toString("hex"),
      PORT: port,
      PUBLIC_URL: url,
      DEPARTMENT_NAME: "School of Computing",
      DEPARTMENT_EMAIL: "computing@college.example",
      DEPARTMENT_PHONE: "020 7946 0142",
      DEPARTMENT_OFFICE: "Room C1, Lovelace Building",
      COLLEGE_EMAIL_DOMAIN: "college.example",
      COLLEGE_TIME_ZONE: "Europe/London",
      MAIL_SERVER: HOST,
      MAIL_PORT: smtpServer.port,
      MAIL_USE_TLS: "false",
      UPLOAD_DIRECTORY: uploadDirectory,
    },
  };
  const runCommand = (name, ...commandArguments) =>
    promisify(execFile)(getExecutable(name), commandArguments, processOptions);

  const database = await startDatabaseProcess(processOptions);
  const gunicorn = spawn(getExecutable("gunicorn"), ["--log-level=warning"], {
    ...processOptions,
    stdio: "inherit",
  });
  await expect(() => fetch(`${url}/health`)).toPass({ timeout: 60_000 });

  const stop = async () => {
    gunicorn.kill();
    await once(gunicorn, "exit");
    await database.drop();
    smtpServer.stop();
    await rm(uploadDirectory, { recursive: true });
  };
  return {
    url,
    uploadDirectory,
    mail: smtpServer.messages,
    runCommand,
    resetDatabase: database.reset,
    stop,
  };
};

/** Runs server/dev/e2e_database.py, which answers each command line with one line. */
const startDatabaseProcess = async (processOptions) => {
  const child = spawn(getExecutable("python"), ["-m", "dev.e2e_database"], {
    ...processOptions,
    stdio: ["pipe", "pipe", "inherit"],
  });
  const replies = createInterface(child.stdout)[Symbol.asyncIterator]();
  const waitForReply = async () => {
    if ((await replies.next()).done) throw new Error("dev.e2e_database exited without a reply");
  };
  await waitForReply();
  return {
    reset: (contents) => {
      child.stdin.write(`${contents}\n`);
      return waitForReply();
    },
    drop: () => {
      child.stdin.end();
      return once(child, "exit");
    },
  };
};
