import { z } from 'zod';

import { authText } from '@/i18n/auth';

export const emailSchema = z.string().trim().regex(z.regexes.unicodeEmail, authText.invalidEmail);

export const currentPasswordSchema = z.string().min(1, authText.missingPassword);

export const newPasswordSchema = z.string().min(8, authText.shortPassword);

// The server normalises a name before it counts characters, and reports any other problem.
export const displayNameSchema = z.string().trim().min(3, authText.invalidDisplayName);

export const codeSchema = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, authText.invalidCode);
