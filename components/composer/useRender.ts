import { useState } from 'react';
import { PixelRatio, type View } from 'react-native';

import { COMMON } from '../../constants/strings/common';
import { COMPOSER } from '../../constants/strings/composer';
import { useServices } from '../../contexts/ServicesContext';
import { useStudio } from '../../contexts/StudioContext';
import { useToast } from '../../contexts/ToastContext';
import { usePaidAction } from '../../hooks/usePaidAction';
import { captureCard, captureSize } from '../../services/designs/capture';
import { cardPrint, RENDER_COST } from '../../services/designs/card';
import type { Design } from '../../services/designs/design';
import { cardPicture } from '../../services/designs/drawCard';
import type { Autosaved } from '../../services/storage/autosaves';
import type { CaptureJob } from './CaptureStage';
import type { Card } from './useCard';

/** Turns the card into a PNG. It is charged for only once it has been checked and stored. */
export function useRender(record: Autosaved<Design>, card: Card) {
  const { captureView, haptics } = useServices();
  const { images } = useStudio();
  const toast = useToast();
  const { pay, isBusy, hasFailed } = usePaidAction('render');
  const [job, setJob] = useState<CaptureJob | null>(null);
  const [wasBlank, setWasBlank] = useState(false);

  async function capture({ strokes }: Design) {
    const size = captureSize(card.size, PixelRatio.get());
    const picture = cardPicture([card.backdrop, card.words], strokes, size);
    const view = await new Promise<View | null>((onReady) => setJob({ size, picture, onReady }));
    const file =
      view && (await captureCard({ take: () => captureView(view), picture, size }, images));
    setWasBlank(!file);
    return { result: file, charge: file ? RENDER_COST : 0 };
  }

  async function render() {
    const design = record.state.get().value;
    setWasBlank(false);
    const file = await pay(RENDER_COST, () => capture(design).finally(() => setJob(null)));
    if (!file) return;
    record.change((held) => ({ ...held, rendered: { file, of: cardPrint(design, card.passage) } }));
    haptics.success();
    toast(COMPOSER.rendered);
    images.settle(file);
    await record.save();
  }

  const fault = hasFailed ? COMMON.actionFailed : wasBlank ? COMPOSER.captureFailed : null;
  return { render, job, isBusy, fault };
}

export type Rendering = ReturnType<typeof useRender>;
