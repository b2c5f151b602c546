/** The error of every failed request. */
export class ApiError extends Error {
	/**
	 * @param {'timeout' | 'offline' | 'server'} kind `offline` means that no connection was made.
	 * @param {{ status: number, data?: { code: string, message: string } }} [response]
	 */
	constructor(kind, response) {
		super(response?.data?.message ?? `API request failed: ${kind}.`);
		this.name = 'ApiError';
		this.kind = kind;
		this.status = response?.status ?? null;
		this.code = response?.data?.code ?? null;
	}
}
