import { onlineManager } from '@tanstack/react-query';
import { AxiosError, create, isAxiosError, isCancel } from 'axios';

import { ApiError } from '@/api/ApiError';
import { getTokens } from '@/stores/tokens';

const TIMEOUT_MS = 10_000;

const http = create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

let errorHandlers = {};

/**
 * Points the client at a server.
 * @param {string} apiUrl
 * @param {Record<string, () => void>} handlers The app-wide reaction to each error code.
 */
export function configureClient(apiUrl, handlers) {
	http.defaults.baseURL = apiUrl;
	errorHandlers = handlers;
}

function convertError({ response, code }, elapsedMs) {
	if (response) {
		return new ApiError('server', response);
	}
	// React Native on Android reports its own call timeout as a network error.
	const isTimeout = code === AxiosError.ETIMEDOUT || elapsedMs >= TIMEOUT_MS;
	return new ApiError(isTimeout ? 'timeout' : 'offline');
}

function buildAuthHeaders({ sessionToken, linkToken }) {
	return { Authorization: sessionToken && `Bearer ${sessionToken}`, 'X-Link-Token': linkToken };
}

/**
 * Sends an authenticated request and returns the body of the response.
 * @param {string} method
 * @param {string} url
 * @param {{ params?: object, data?: object, signal?: AbortSignal }} [options]
 * @throws {ApiError}
 */
export async function sendRequest(method, url, { params, data, signal } = {}) {
	if (!onlineManager.isOnline()) {
		throw new ApiError('offline');
	}
	const tokens = getTokens();
	const startTime = Date.now();
	try {
		const headers = buildAuthHeaders(tokens);
		const response = await http.request({ method, url, params, data, signal, headers });
		return response.data;
	} catch (error) {
		if (!isAxiosError(error) || isCancel(error)) {
			throw error;
		}
		const apiError = convertError(error, Date.now() - startTime);
		// A late reply about replaced tokens says nothing about the current ones.
		if (getTokens() === tokens) {
			errorHandlers[apiError.code]?.();
		}
		throw apiError;
	}
}
