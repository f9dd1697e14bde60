title: The Scientist in the Dark Room
tier: 3
steps:
  - read: Some ancient thinkers believed that we see by sending rays out of our eyes. About 1,000 years ago in Cairo, Ibn al-Haytham argued that light comes into them instead.
  - spell: About how many years ago did he work?
    answer: 1000
    acceptedAnswers: [one thousand, a thousand, thousand]
  - read: He tested his ideas by experiment. He let light from several candles pass through a small hole into a dark room. Covering one candle made just one spot vanish.
  - spell: Spell "experiment".
    answer: experiment
  - read: That showed that light travels in straight lines. He urged readers to question every authority, and to suspect their own opinions too.
  - spell: Light travels in what?
    answer: straight lines
    acceptedAnswers: [a straight line, straight line, lines]
  - spell: Which common belief would you like to put to the test?
