import type { LinkingOptions } from '@react-navigation/native';

import type { AppRoutes } from './routes';

export const linking: LinkingOptions<AppRoutes> = {
  prefixes: ['avregs://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Library: {
            initialRouteName: 'Shelf' as never,
            screens: { Shelf: '', Contents: 'library/:id' },
          },
          Search: 'search',
          Study: 'study',
          Saved: 'saved',
          Settings: 'settings',
        },
      },
      Contents: 'toc/:id',
      Reader: { path: 'section/:id', parse: { offset: Number } },
      Lookup: 'lookup',
      Figure: { path: 'figure/:hash', parse: { width: Number, height: Number } },
      Changes: 'changes',
      Diff: { path: 'changes/:changeId', parse: { changeId: Number } },
      Paywall: 'pro',
    },
  },
};
