import { expect, test } from './diary';

for (const path of ['/reminders', '/reminder', '/health']) {
  test(`${path} says that it needs the phone app, and offers nothing else`, async ({
    diary,
    page,
  }) => {
    await diary.start();
    await page.goto(path);
    await expect(diary.get('phone-only')).toContainText(/needs? the phone app/);
    await expect(page.getByRole('button')).toHaveCount(1);
    await diary.expectAccessible();
    await diary.tap('back', 'add', 'add-weight');
    await expect(diary.get('weight-input')).toBeVisible();
    await expect(diary.get('health-import')).toHaveCount(0);
  });
}
