import type { Clock, Http, OpenSocket, Randomness } from '@tripspan/client';
import { dayAt } from '@tripspan/core';

const http: Http = async ({ url, timeoutMs, ...request }) => {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...request, signal: timeout.signal });
    return { status: response.status, text: await response.text() };
  } finally {
    clearTimeout(timer);
  }
};

const openSocket: OpenSocket = (url, { onOpen, onMessage, onClose }) => {
  const socket = new WebSocket(url);
  socket.onopen = () => onOpen();
  socket.onmessage = ({ data }) => onMessage(String(data));
  socket.onclose = ({ code }) => onClose(code);
  return { send: (text) => socket.send(text), close: () => socket.close() };
};

const clock: Clock = {
  nowMs: () => Date.now(),
  today: () => dayAt(Date.now(), -new Date().getTimezoneOffset()),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export const toHex = (bytes: Uint8Array) =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

export const random: Randomness = {
  fraction: () => Math.random(),
  id: () => toHex(crypto.getRandomValues(new Uint8Array(16))),
};

/** The ports that phones and browsers fill with the same standard calls. */
export const commonPorts = { http, openSocket, clock, random };
