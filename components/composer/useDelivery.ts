import { useState } from 'react';

import { COMPOSER } from '../../constants/strings/composer';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';

type Route = 'share' | 'save';
type Fault = Route | 'denied';

/** Shares a paid image or saves it to the gallery, free and as often as asked. */
export function useDelivery(file: string | null) {
  const { gallery, imageFiles } = useServices();
  const toast = useToast();
  const [busy, setBusy] = useState<Route | null>(null);
  const [last, setLast] = useState<{ file: string; fault: Fault | null } | null>(null);

  async function send(route: Route, name: string): Promise<Fault | null> {
    if (route === 'share') return imageFiles.share(name).then(() => null);
    if (!(await gallery.askToWrite())) return 'denied';
    await gallery.add(name);
    toast(COMPOSER.savedToGallery);
    return null;
  }

  async function deliver(route: Route) {
    if (!file) return;
    setBusy(route);
    setLast({ file, fault: await send(route, file).catch(() => route) });
    setBusy(null);
  }

  const fault = last?.fault && last.file === file ? COMPOSER.deliveryFaults[last.fault] : null;
  return { deliver, busy, fault };
}

export type Delivery = ReturnType<typeof useDelivery>;
