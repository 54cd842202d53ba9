import { expect } from '@playwright/test';

const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'];

/** One person's screen, worked as they would work it: by what they can see and read. */
export const personAt = (page, world) => {
  const shown = locator => locator.filter({ visible: true });
  // While a sheet is open, only the top one can be reached.
  const within = find =>
    find(page.getByRole('dialog').last()).or(
      find(page.locator('body:not(:has([aria-modal], dialog[open]))'))
    );

  const person = {
    page,
    /** A control by its whole name, or by a pattern. */
    control: name =>
      within(scope =>
        CONTROLS.map(role => scope.getByRole(role, { name, exact: true })).reduce((all, one) =>
          all.or(one)
        )
      ),
    field: label => within(scope => scope.getByRole('textbox', { name: label })),
    text: text => shown(page.getByText(text)),

    tap: name => person.control(name).first().click(),
    type: (label, text) => person.field(label).fill(text),
    openTab: name => page.getByRole('tab', { name, exact: true }).click(),
    sees: text => expect(person.text(text).first()).toBeVisible(),
    doesNotSee: text => expect(person.text(text)).toHaveCount(0),

    /** Opens a DateField by its label, and picks 'YYYY-MM-DD' or 'HH:mm'. */
    pickDate: async (label, value) => {
      await person.tap(new RegExp(`^${label}, `));
      await page.locator('input[type=date], input[type=time]').fill(value);
      await page.keyboard.press('Enter');
    },
    /** Taps a control that opens a picker, and hands it `{ name, mimeType, buffer }` files. */
    pickFiles: async (name, files) => {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), person.tap(name)]);
      await chooser.setFiles(files);
    },
    signIn: async phone => {
      await page.locator('input[autocomplete=tel]').fill(phone);
      await page.keyboard.press('Enter');
      const cells = page.locator('input[autocomplete=one-time-code]');
      await cells.waitFor();
      await cells.fill(
        world.sms.sent.findLast(({ to, details }) => to === phone && details.code).details.code
      );
      await cells.waitFor({ state: 'detached' });
    },
    /** Airplane mode. It outlasts a restart, and no request gets through. */
    setOffline: async offline => {
      const isServer = ({ pathname, origin }) =>
        pathname.startsWith('/api/') || origin === world.settings.publicUrl;
      await (offline
        ? page.context().route(isServer, route => route.abort())
        : page.context().unrouteAll());
      await page.evaluate(isOffline => {
        const key = 'kushal.controls';
        sessionStorage.setItem(
          key,
          JSON.stringify({ ...JSON.parse(sessionStorage.getItem(key)), offline: isOffline })
        );
        dispatchEvent(new StorageEvent('storage', { key }));
      }, offline);
    },
    /** Comes back to the app from elsewhere, which refreshes what is on screen. */
    returnToApp: () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),
    /** A cold start, after the moment that the app takes to write its cache. */
    restart: async () => {
      await page.waitForTimeout(700);
      await page.reload();
    },
  };
  return person;
};
