import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Bank } from '../bank.ts';
import { operatorOfSession, type Operator } from '../operators/sessions.ts';
import type { Settings } from '../settings.ts';

export const SESSION_COOKIE = 'pots_operator';

export function cookieOptions({ publicUrl }: Settings): CookieSerializeOptions {
  return {
    path: '/admin',
    httpOnly: true,
    sameSite: 'lax',
    secure: publicUrl.startsWith('https:'),
  };
}

export function sessionToken(request: FastifyRequest): string {
  return request.cookies[SESSION_COOKIE] ?? 'signed out';
}

export async function requireOperator(
  bank: Bank,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  const operator = await operatorOfSession(bank, sessionToken(request));

  if (operator) request.setDecorator<Operator>('operator', operator);
  else await reply.redirect('/admin/sign-in', 303);
}
