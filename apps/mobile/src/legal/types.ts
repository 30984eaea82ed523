import type { VerificationStatus } from '../directory/types';

export const DOCUMENT_IDS = ['privacy', 'terms', 'about', 'disclaimer'] as const;

export type DocumentId = (typeof DOCUMENT_IDS)[number];

export type DocumentSection = {
  title: string;
  paragraphs?: string[];
  bullets?: string[];
  statuses?: { status: VerificationStatus; meaning: string }[];
};

export type TextDocument = { title: string; summary: string; sections: DocumentSection[] };
