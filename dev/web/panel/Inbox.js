export const Inbox = ({ title, messages, onCode }) => (
  <section>
    <h2>{title}</h2>
    {messages.length === 0 && <p>Nothing yet.</p>}
    {messages.map(({ id, to, text, details }) => (
      <article key={id}>
        <small>To {to}</small>
        <p>{text}</p>
        {details.code && (
          <button onClick={() => onCode(details.code)}>Fill in {details.code}</button>
        )}
      </article>
    ))}
  </section>
);
