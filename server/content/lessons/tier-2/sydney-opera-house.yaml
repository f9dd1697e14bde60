title: A Roof Nobody Knew How to Build
tier: 2
steps:
  - read: In 1957, Jørn Utzon of Denmark won a contest to design an opera house for Sydney. His sketches showed white shells like sails on the harbor.
  - spell: Which country was Utzon from?
    answer: Denmark
  - read: For years, engineers could not find a practical way to build the curves. The answer was to cut every shell from the same imaginary sphere, like pieces of one orange.
  - spell: Spell "curves".
    answer: curves
  - spell: Which fruit helps explain the answer?
    answer: orange
    acceptedAnswers: [an orange]
  - read: The job was meant to take four years and took fourteen. Utzon quit after a dispute and never visited the finished building. It is now a symbol of Australia.
  - spell: How many years longer than planned did it take?
    answer: 10
    acceptedAnswers: [ten]
  - spell: When does being late matter less than getting it right?
