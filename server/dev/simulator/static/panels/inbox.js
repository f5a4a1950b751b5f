import { cloneTemplate, formatTime, pollList } from '../simulator.js';

export default function initPanel(root) {
  function renderEmail(email) {
    const item = cloneTemplate(root, 'email', {
      subject: email.subject,
      recipient: `${formatTime(email.sentAt)} · to ${email.to}`,
    });
    item.querySelector('details').ontoggle = () => {
      item.querySelector('iframe').srcdoc = email.html;
    };
    return item;
  }

  pollList(root, {
    path: '/dev/mail',
    getKey: email => email.sentAt + email.to + email.subject,
    renderItem: renderEmail,
  });
}
