import { createContext, useContext } from 'react';
import type { Bank } from '../services/bankLoader';

export const BankContext = createContext<Bank | null>(null);

export function useBank(): Bank {
  const bank = useContext(BankContext);
  if (bank === null) {
    throw new Error('useBank requires a BankContext provider with a bank');
  }
  return bank;
}
