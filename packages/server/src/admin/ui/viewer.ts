import type { Language } from '@hanekumi/shared';
import { createContext, useContext } from 'react';
import type { Texts } from '../texts';

export interface MenuItem {
  href: string;
  position: number;
  label: Texts<string>;
}

/** What every page knows about the request that it answers. */
export interface Viewer {
  language: Language;
  csrfToken: string;
  url: URL;
  /** Absent until sign-in. */
  operatorEmail?: string;
  menu: MenuItem[];
  notice?: string;
}

export const ViewerContext = createContext<Viewer | null>(null);

export function useViewer(): Viewer {
  const viewer = useContext(ViewerContext);
  if (!viewer) throw new Error('Console components render inside ViewerContext.');
  return viewer;
}

export function useTexts<T>(texts: Texts<T>): T {
  return texts[useViewer().language];
}
