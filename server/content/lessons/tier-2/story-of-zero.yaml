title: A Number for Nothing
tier: 2
steps:
  - read: Roman numerals have no zero. The Babylonians and the Maya each had a symbol for an empty place, the job that 0 does in 105.
  - spell: Spell "symbol".
    answer: symbol
  - read: Mathematicians in India went further and treated zero as a number. In the year 628, Brahmagupta wrote rules for it. One says that any number times zero is zero.
  - spell: In which country did Brahmagupta work?
    answer: India
  - spell: By his rule, what is 628 times zero?
    answer: 0
    acceptedAnswers: [zero]
  - read: The idea passed through scholars in Baghdad and on to Europe. Now computers store every song and photo in binary, a code of only zeros and ones.
  - spell: What is the code of zeros and ones called?
    answer: binary
  - spell: Can nothing be something? Make your case.
