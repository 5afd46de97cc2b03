import { expect, test } from './support/fixtures';
import { button } from './support/recordings';
import { translatorFor } from '@/i18n/translator';
for (const [locale,width,height] of [['en',390,844],['de',320,568],['tr',320,568]] as const) test('shots '+locale, async ({world,visit})=>{
  const t=translatorFor(locale);
  const o=await world.person('Olive',{locale}); const id=await o.createCapsule();
  const page=await visit(o,`/add?capsuleId=${id}`,{viewport:{width,height},locale});
  let n=0; const shot=async()=>{await page.waitForTimeout(500);await page.screenshot({path:`/tmp/clips/shots/${locale}-${String(n++).padStart(2,'0')}.png`})};
  await page.getByRole('tab').nth(2).click(); await shot();
  await button(page,t('voice.start')).click(); await page.waitForTimeout(4000); await shot();
  await button(page,t('voice.stop')).click(); await button(page,t('voice.player.play')).click(); await page.waitForTimeout(1000); await shot();
  await page.getByRole('tab').nth(1).click(); await shot();
  await button(page,t('video.record')).click(); await button(page,t('video.camera.start')).click(); await page.waitForTimeout(3000); await shot();
  await button(page,t('video.camera.stop')).click(); await button(page,t('video.chooseAgain')).click();
  await page.getByRole('dialog').getByRole('button',{name:t('common.discard')}).click();
  for (const f of ['in/cut.mp4','scene.mp4']){ const c=page.waitForEvent('filechooser'); await button(page,t('video.choose')).click(); await (await c).setFiles('/tmp/clips/'+f); await page.waitForTimeout(800); await shot();}
  await button(page,t('video.tooLong.trim')).click(); for(let i=0;i<6;i++) await button(page,t('video.trimmer.startLater')).click();await page.waitForTimeout(1500); await shot();
  await button(page,t('video.trimmer.confirm')).click(); await expect(button(page,t('video.chooseAgain'))).toBeVisible(); await shot();
  await button(page,t('video.player.play',{length:'0:24'})).click(); await page.waitForTimeout(1000); await shot();
});
