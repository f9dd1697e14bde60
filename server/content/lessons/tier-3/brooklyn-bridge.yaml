title: Building a Bridge From Home
tier: 3
steps:
  - read: When it opened in 1883, the Brooklyn Bridge was the longest suspension bridge in the world. Its deck hangs from four great cables of steel wire.
  - spell: What type of bridge is it?
    answer: suspension
    acceptedAnswers: [suspension bridge, a suspension bridge]
  - spell: How many main cables hold it up?
    answer: 4
    acceptedAnswers: [four]
  - read: The chief engineer, Washington Roebling, was disabled by working in pressurized chambers under the river. For over a decade he directed the work from home, sending detailed instructions in letters.
  - spell: What did he send in his letters?
    answer: instructions
    acceptedAnswers: [detailed instructions, directions]
  - read: His wife, Emily, mastered the engineering, dealt with officials and managed the project day to day. When it was finished, she was the first to ride across.
  - spell: Spell "engineering".
    answer: engineering
  - spell: What does a leader really need to be able to do?
