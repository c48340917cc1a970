import { MIN_WAYPOINT_COUNT } from '../../domain/mission/missionLimits';
import { joinPhrases } from '../../domain/text/joinPhrases';
import type { Markup } from '../../formats/xml/renderMarkup';
import type { PageLayout } from '../../services/documents/DocumentService';
import { createDocumentContext, type DocumentContext, type DocumentInput, t } from './documentContext';
import type { Section } from './layout/documentContent';
import { renderHtml, renderPages } from './layout/renderPages';
import { createManifest } from './manifest/createManifest';
import { createNavigationLog } from './navigationLog/createNavigationLog';
import { createPageFrame } from './sections/createPageFrame';
import { createWeightAndBalanceSheet } from './weightAndBalance/createWeightAndBalanceSheet';

export const DOCUMENT_KINDS = ['briefing', 'navigationLog', 'weightAndBalance', 'manifest'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export interface RenderedDocument {
  /** 0 for the navigation log of a mission without a route. */
  readonly pageCount: number;
  readonly html: string;
}

/** The briefing holds the other three, each with its own page numbers so that they can be handed out separately. */
export function renderDocuments(input: DocumentInput, layout: PageLayout): Record<DocumentKind, RenderedDocument> {
  const context = createDocumentContext(input);
  const { name, waypoints } = input.plan.mission;

  function renderKind(kind: DocumentKind, createSections: (context: DocumentContext) => Section[]): Markup[] {
    return renderPages(
      { frame: createPageFrame(t(`kinds.${kind}.title`), context), sections: createSections(context) },
      layout,
    );
  }

  function createDocument(kind: DocumentKind, pages: Markup[]): RenderedDocument {
    return { pageCount: pages.length, html: renderHtml(joinPhrases([t(`kinds.${kind}.title`), name]), pages, layout) };
  }

  const navigationLog = waypoints.length >= MIN_WAYPOINT_COUNT ? renderKind('navigationLog', createNavigationLog) : [];
  const weightAndBalance = renderKind('weightAndBalance', createWeightAndBalanceSheet);
  const manifest = renderKind('manifest', createManifest);
  return {
    briefing: createDocument('briefing', [...navigationLog, ...weightAndBalance, ...manifest]),
    navigationLog: createDocument('navigationLog', navigationLog),
    weightAndBalance: createDocument('weightAndBalance', weightAndBalance),
    manifest: createDocument('manifest', manifest),
  };
}
