title: Music From the Inside
tier: 3
steps:
  - read: Ludwig van Beethoven began losing his hearing in his twenties. In later life, friends wrote their side of each conversation in notebooks that he carried.
  - spell: Spell "conversation".
    answer: conversation
  - read: "He kept composing, working out the sounds in his mind. His ninth symphony did something startling: it added a choir to the orchestra, singing an ode to joy."
  - spell: Which number symphony added the choir?
    answer: 9
    acceptedAnswers: [nine, ninth, 9th]
  - spell: The choir was added to what?
    answer: orchestra
    acceptedAnswers: [the orchestra]
  - read: At its first performance in Vienna in 1824, the story goes, a singer turned him around so that he could see the applause. People waved hats and handkerchiefs.
  - spell: What did the singer want him to see?
    answer: applause
    acceptedAnswers: [the applause, clapping]
  - spell: What goes on in your mind that you wish others could experience?
