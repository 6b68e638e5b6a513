import { useCallback, useEffect, useState } from 'react';

import { parseAppLink, type AppLink } from '../domain/links/appLinks';
import type { Links } from '../services/system';

export interface PendingAppLink {
  link: AppLink | null;
  markHandled: () => void;
}

/** Holds the latest app link until the navigator exists and has opened it. Other URLs are ignored. */
export function usePendingAppLink(links: Links): PendingAppLink {
  const [link, setLink] = useState<AppLink | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null) {
      const receivedLink = url === null ? null : parseAppLink(url);
      if (receivedLink) setLink(receivedLink);
    }
    void links.getInitialUrl().then(receiveUrl);
    return links.subscribe(receiveUrl);
  }, [links]);

  return { link, markHandled: useCallback(() => setLink(null), []) };
}
