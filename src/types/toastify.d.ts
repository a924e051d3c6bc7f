// The package ships TypeScript source that fails strict checks, so tsconfig.json points here.
import type { FC, ReactNode } from 'react';

export const Toast: {
  show(options: { type: string; text1: string; visibilityTime: number }): void;
};

declare const ToastManager: FC<{
  config: Record<string, (toast: { text1?: string }) => ReactNode>;
  useModal: boolean;
  showProgressBar: boolean;
  topOffset: number;
}>;
export default ToastManager;
