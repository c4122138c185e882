import type { Bank } from '../../src/services/bankLoader';

export interface GalleryRequest {
  /** The questions to render. JSON cannot hold the map of them. */
  bank: Omit<Bank, 'questionsById'>;
  width: number;
  colorScheme: 'light' | 'dark';
  showsRationales: boolean;
}

export interface LayoutFinding {
  id: string;
  rule: 'overflow' | 'label-clipped' | 'label-overlap' | 'render-error';
  message: string;
}

export interface SheetRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface GalleryApi {
  /** Replaces the page's questions and resolves once their layout is stable. */
  renderQuestions(request: GalleryRequest): Promise<LayoutFinding[]>;
  /** Arranges the rendered questions in columns and returns the page region of each contact sheet. */
  arrangeSheets(width: number): SheetRegion[];
}

declare global {
  interface Window {
    questionGallery: GalleryApi;
  }
}
