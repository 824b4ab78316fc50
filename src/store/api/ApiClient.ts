import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';

import { ApiError, convertToApiError, hasErrorCode } from './ApiError';
import type { Session } from './Session';
import type { TokenPair } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

/** The HTTP client. Every method rejects with an `ApiError`. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    baseURL: string,
    private readonly session: Session,
    private readonly onSessionRejected: () => void = () => {},
  ) {
    this.http = axios.create({
      baseURL,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
    });
    this.http.interceptors.request.use(request => {
      if (!onlineManager.isOnline()) {
        throw new ApiError('offline');
      }
      return request;
    });
    this.http.interceptors.response.use(undefined, error =>
      Promise.reject(convertToApiError(error)),
    );
  }

  get<T>(url: string, params?: object): Promise<T> {
    return this.request({ method: 'GET', url, params });
  }

  /** Sends no token, so that signing in or out does not affect the request. */
  getPublic<T>(url: string, params: object): Promise<T> {
    return this.send({ method: 'GET', url, params }, undefined);
  }

  post<T>(url: string, data?: object): Promise<T> {
    return this.request({ method: 'POST', url, data });
  }

  put<T>(url: string, data: object): Promise<T> {
    return this.request({ method: 'PUT', url, data });
  }

  patch<T>(url: string, data: object): Promise<T> {
    return this.request({ method: 'PATCH', url, data });
  }

  delete<T = void>(url: string): Promise<T> {
    return this.request({ method: 'DELETE', url });
  }

  /** Concurrent callers share one request. Only its rejection signs out. */
  refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.rotateTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  revokeTokens({ refreshToken }: TokenPair): Promise<void> {
    return this.send({ method: 'POST', url: '/auth/sign-out' }, refreshToken);
  }

  private async request<T>(config: AxiosRequestConfig): Promise<T> {
    const { tokens } = this.session;
    if (!tokens) {
      return this.send(config, undefined);
    }
    const data = await this.send<T>(config, tokens.accessToken).catch(
      async error => {
        if (!hasErrorCode(error, 'unauthorized')) {
          throw error;
        }
        if (this.session.tokens === tokens) {
          await this.refreshTokens();
        }
        return this.send<T>(
          config,
          this.requireUser(tokens.userId).accessToken,
        );
      },
    );
    // A response that arrives after its user signed out must not be stored.
    this.requireUser(tokens.userId);
    return data;
  }

  /** Returns the current tokens, unless they are no longer those of `userId`. */
  private requireUser(userId: string): TokenPair {
    const { tokens } = this.session;
    if (tokens?.userId !== userId) {
      throw new ApiError('unauthorized');
    }
    return tokens;
  }

  private async rotateTokens(): Promise<void> {
    const { tokens } = this.session;
    if (!tokens) {
      return;
    }
    const newTokens = await this.send<TokenPair>(
      { method: 'POST', url: '/auth/refresh' },
      tokens.refreshToken,
    ).catch(error =>
      hasErrorCode(error, 'unauthorized') ? null : Promise.reject(error),
    );
    // A sign-out while the request was in flight must stay in effect.
    if (this.session.tokens !== tokens) {
      return;
    }
    await this.session.setTokens(newTokens);
    if (!newTokens) {
      this.onSessionRejected();
    }
  }

  private async send<T>(
    config: AxiosRequestConfig,
    bearerToken: string | undefined,
  ): Promise<T> {
    const headers = bearerToken
      ? { Authorization: `Bearer ${bearerToken}` }
      : {};
    const response = await this.http.request<T>({ ...config, headers });
    return response.data;
  }
}
