import { flushSync } from 'react-dom';
import { createRoot, type Root } from 'react-dom/client';
import { BankContext } from '../../src/hooks/useBank';
import { AppearanceContext } from '../../src/theme/appearance';
import type { GalleryRequest, LayoutFinding, SheetRegion } from './galleryApi';
import { findLayoutViolations } from './layoutChecks';
import { QuestionCard } from './QuestionCard';

const MAX_SHEET_SIZE = 1600;
const CARD_GAP = 8;

const gallery = document.body.appendChild(document.createElement('main'));
let roots: Root[] = [];

/** Resolves after two consecutive frames in which no `onLayout` handler changed the DOM. */
async function waitForStableLayout() {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => {
    stableFrameCount = -1;
  });
  observer.observe(gallery, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  while (stableFrameCount < 2) {
    await new Promise(requestAnimationFrame);
    // onLayout runs in a timer after the frame, and React renders in a later task.
    await new Promise(resolve => setTimeout(resolve));
    await new Promise(resolve => setTimeout(resolve));
    await new Promise(resolve => requestIdleCallback(resolve));
    stableFrameCount += 1;
  }
  observer.disconnect();
}

async function renderQuestions(request: GalleryRequest) {
  const { width, colorScheme, showsRationales } = request;
  const { questions } = request.bank;
  const bank = {
    ...request.bank,
    questionsById: new Map(questions.map(question => [question.id, question])),
  };
  const appearance = { colorScheme, fontScale: 1, readingScale: 1 };
  const renderErrors: LayoutFinding[] = [];
  await Promise.all([...document.fonts].map(font => font.load()));
  roots.forEach(root => root.unmount());
  gallery.replaceChildren();
  gallery.style.cssText = `width: ${width}px`;

  // Each question has its own root, so that an exception affects only that question.
  flushSync(() => {
    roots = questions.map(question => {
      const section = gallery.appendChild(document.createElement('section'));
      section.id = question.id;
      section.style.cssText = `break-inside: avoid; margin-bottom: ${CARD_GAP}px`;
      const root = createRoot(section, {
        onUncaughtError: error =>
          renderErrors.push({
            id: question.id,
            rule: 'render-error',
            message: String(error),
          }),
      });
      root.render(
        <AppearanceContext value={appearance}>
          <BankContext value={bank}>
            <QuestionCard
              question={question}
              showsRationales={showsRationales}
            />
          </BankContext>
        </AppearanceContext>,
      );
      return root;
    });
  });
  await waitForStableLayout();
  const sections = [...gallery.querySelectorAll('section')];
  return [...renderErrors, ...sections.flatMap(findLayoutViolations)];
}

function arrangeSheets(width: number): SheetRegion[] {
  const columnPitch = width + CARD_GAP;
  const sheetPitch =
    columnPitch * Math.max(1, Math.floor(MAX_SHEET_SIZE / columnPitch));
  const height = Math.min(
    MAX_SHEET_SIZE,
    Math.max(
      gallery.offsetHeight / 3,
      ...[...gallery.querySelectorAll('section')].map(
        section => section.offsetHeight + CARD_GAP,
      ),
    ),
  );
  // Content beyond the single column flows into further columns on its right.
  gallery.style.cssText = `width: ${width}px; height: ${height}px; columns: ${width}px; column-gap: ${CARD_GAP}px; column-fill: auto`;
  const fragments = [...gallery.querySelectorAll('section')].flatMap(
    section => [...section.getClientRects()],
  );
  const sheetCount = Math.ceil(gallery.scrollWidth / sheetPitch);
  return Array.from({ length: sheetCount }, (_, index) => {
    const x = index * sheetPitch;
    const visible = fragments.filter(
      ({ left }) => left >= x && left < x + sheetPitch,
    );
    return {
      x,
      y: 0,
      width: Math.max(...visible.map(({ right }) => right)) - x,
      height: Math.max(...visible.map(({ bottom }) => bottom)),
    };
  });
}

window.questionGallery = { renderQuestions, arrangeSheets };
