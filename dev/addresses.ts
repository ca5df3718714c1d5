export const API_PORT = 3000;
export const MAILBOX_PORT = 3001;
export const APP_PORT = 8081;

// To reach the app from a phone, set DEV_HOST to this computer's LAN address.
const host = process.env.DEV_HOST ?? 'localhost';

export const apiUrl = `http://${host}:${API_PORT}`;
export const appUrl = `http://${host}:${APP_PORT}`;
