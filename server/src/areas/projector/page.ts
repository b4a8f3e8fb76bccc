import {
  formatCount,
  formatUkClock,
  formatUkRange,
  getVoteCount,
  getVotePercentage,
  type Poll,
  type PublicQuestion,
  type Session,
} from '@foyer/contract';
import {escape} from 'es-toolkit';
import type {ProjectorContent} from './content';

type Markup = {html: string};

type Child = Markup | Markup[] | string | number | false | undefined;

function renderChild(child: Child): string {
  if (child === undefined || child === false) {
    return '';
  }
  if (Array.isArray(child)) {
    return child.map(renderChild).join('');
  }
  return typeof child === 'object' ? child.html : escape(String(child));
}

/** Template tag that escapes every interpolated string. */
function html(strings: TemplateStringsArray, ...children: Child[]): Markup {
  return {html: String.raw({raw: strings}, ...children.map(renderChild))};
}

function renderSession(label: string, session: Session): Markup {
  return html`<p class="label">
      ${label} · ${formatUkRange(session.startsAt, session.endsAt)}
    </p>
    <h2 dir="auto">${session.title}</h2>
    <p class="speakers">${session.speakers.join(', ')}</p>`;
}

function renderQuestion({text, upvotes, isOnStage}: PublicQuestion): Markup {
  return html`<li class="${isOnStage && 'on-stage'}">
    <span class="label"
      >${isOnStage ? 'On stage' : formatCount(upvotes, 'upvote')}</span
    >
    <p dir="auto">${text}</p>
  </li>`;
}

function renderPoll(poll: Poll): Markup {
  const bars = poll.options.map(option => {
    const percentage = getVotePercentage(poll, option.votes);
    return html`<label
      ><span dir="auto">${option.label}</span><b>${percentage}%</b
      ><progress max="100" value="${percentage}"></progress
    ></label>`;
  });
  return html`<section class="poll">
    <p class="label">
      ${poll.status === 'open' ? 'Vote now in Foyer' : 'Poll closed'} ·
      ${formatCount(getVoteCount(poll), 'vote')}
    </p>
    <h3 dir="auto">${poll.question}</h3>
    ${bars}
  </section>`;
}

function renderContent({
  eventName,
  stageName,
  now,
  current,
  next,
  questions,
  poll,
}: ProjectorContent): Markup {
  const hasPanels = questions.length > 0 || poll !== undefined;
  return html`<header>
      <h1>${stageName}</h1>
      <span>${eventName}</span><b>${formatUkClock(now)} UK time</b>
    </header>
    <section class="session">
      ${current && renderSession('Now', current)}
      ${!current && next && renderSession('Next', next)}
      ${!current && !next && html`<h2>Thank you for coming</h2>`}
    </section>
    ${
      hasPanels &&
      html`<div class="panels">
        ${
          questions.length > 0 &&
          html`<ol class="questions">
            ${questions.map(renderQuestion)}
          </ol>`
        }
        ${poll && renderPoll(poll)}
      </div>`
    }
    ${current && next && html`<footer><b>Next at ${formatUkClock(next.startsAt)}</b> ${next.title}</footer>`}`;
}

export function renderProjectorPage(
  content: ProjectorContent | undefined,
): string {
  const revokedNotice = html`<section class="session">
    <h1>This projector link is no longer valid</h1>
    <p class="speakers">Ask an editor for a new one.</p>
  </section>`;
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>Foyer projector</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="projector.css" />
        <script type="module" src="projector.js"></script>
      </head>
      <body>
        <main>${content ? renderContent(content) : revokedNotice}</main>
        <aside role="status" hidden>Reconnecting…</aside>
      </body>
    </html>`.html;
}
