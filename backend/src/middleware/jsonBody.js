import express from 'express';
import { ApiError } from '../http/errors.js';

const MAX_BODY_KB = 256;
const MAX_DEPTH = 8;

const parsers = new Map();

function parserFor(maxKb) {
  if (!parsers.has(maxKb)) parsers.set(maxKb, express.json({ limit: `${maxKb}kb`, type: () => true }));
  return parsers.get(maxKb);
}

const badBody = (message) => new ApiError(400, 'invalid_input', message);

// PostgreSQL cannot store NUL, so neither database is given one.
const nulRefusal = () => badBody('Text cannot contain the NUL character.');

export function refuseNul(url) {
  if (url.includes('%00')) throw nulRefusal();
}

function checkValue(value, depth) {
  if (typeof value === 'string' && value.includes('\0')) throw nulRefusal();
  if (typeof value !== 'object' || value === null) return;
  if (depth > MAX_DEPTH) throw badBody(`A request can be nested at most ${MAX_DEPTH} levels deep.`);
  for (const inner of Object.values(value)) checkValue(inner, depth + 1);
}

export async function readJsonBody(req, res, maxKb = MAX_BODY_KB) {
  const error = await new Promise((resolve) => parserFor(maxKb)(req, res, resolve));
  if (error?.status === 413) throw new ApiError(413, 'too_large', `A request can be at most ${maxKb} kB.`);
  if (error) throw badBody('The request is not valid JSON.');
  checkValue(req.body, 1);
  return req.body ?? {};
}
