subskill: Text Structure and Purpose
questions:
  - id: tsp-001
    difficulty: easy
    topic: ice core air bubbles
    passage: |-
      Snow that falls in central Antarctica almost never melts. Instead, each year’s layer is buried by the next, and the growing weight slowly presses the snow into ice. As this happens, the air between the snow grains is sealed into tiny bubbles. By drilling out long cylinders of the ice and releasing the gas inside, scientists can directly measure air that is hundreds of thousands of years old. The deeper they drill, the older the sample of the atmosphere they obtain.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To explain how Antarctic ice allows scientists to study ancient air'
        correct: true
      - text: 'To describe the difficulties scientists face when drilling in Antarctica'
        mistake: |-
          Drilling deep into Antarctic ice certainly sounds hard, but the text mentions no obstacles. It brings up drilling only as the way to reach old air.
      - text: 'To compare the air over Antarctica today with the air of the distant past'
        mistake: |-
          Scientists could use the bubbles to make this comparison, but the text never makes it. You learn nothing about what either kind of air contains.
      - text: 'To identify the reasons that snow rarely melts in central Antarctica'
        mistake: |-
          The first sentence states that the snow almost never melts but gives no reasons. That fact is just the starting point for how bubbles form.
    rationale: |-
      Follow the steps: snow piles up, turns to ice and traps air, and then scientists drill out the ice and measure that air. Every sentence helps show how the ice makes it possible to study the atmosphere of long ago.
      A main purpose has to account for the whole text. Be wary of a choice built on a single sentence.

  - id: tsp-002
    difficulty: medium
    topic: golf ball dimples
    passage: |-
      It seems that a smooth ball should slip through the air more easily than a rough one. Yet nineteenth-century golfers noticed that their old, nicked balls flew farther than new ones, and manufacturers were soon texturing balls on purpose. The reason became clear only later. Air flowing past a smooth ball breaks away from the surface early, leaving a wide, low-pressure wake that holds the ball back. Dimples stir up the thin layer of air next to the surface, helping it cling longer, so the wake narrows and the drag falls.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It presents a scientific principle, describes how manufacturers applied it, and then notes golfers’ reaction to the result.'
        mistake: |-
          This runs the history backward. Golfers noticed the effect first, manufacturers copied it, and the science behind it “became clear only later.”
      - text: 'It reports a belief held by early golfers, describes a change it inspired, and then shows why the belief was mistaken.'
        mistake: |-
          The first two parts fit, but the golfers were right about their nicked balls. The idea that proves mistaken is that smooth balls fly better.
      - text: 'It describes a problem with a product, compares two attempts to solve it, and then explains why one was more successful.'
        mistake: |-
          The text does compare smooth and dimpled balls, but smoothness wasn’t an attempted fix. Only one deliberate change, adding texture, is described.
      - text: 'It states a natural assumption, recounts an observation at odds with it, and then accounts for that observation.'
        correct: true
    rationale: |-
      The text makes three moves. “It seems” introduces an assumption: smoother should be better. “Yet” introduces the golfers’ observation that rough balls flew farther. “The reason” introduces the airflow explanation for what they saw.
      Signal words like these mark where one part ends and the next begins. Label the parts yourself, then look for the choice with the same parts in the same order.

  - id: tsp-003
    difficulty: hard
    topic: 'fiction: a hostess''s seating plan'
    passage: |-
      The following text is from a short story.
      Mrs. Hadley held that a hostess should have no designs upon her guests, and she said so again as she went round the table with the place cards. The judge must have the end away from the draft. That displaced her sister, who could hardly be put beside the doctor after what had passed about the hedge; and the doctor, being deaf on the left, had really only one possible chair. <u>Each of these difficulties was perfectly genuine; she had been at some pains, in drawing up the invitations, to see that they would be.</u> And so there remained for her niece no seat at all but the one next to young Mr. Gallo. “How things fall out!” said Mrs. Hadley.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It discloses that Mrs. Hadley has invented the guests’ needs and quarrels in order to justify an arrangement she prefers.'
        mistake: |-
          She is scheming, but she hasn’t made anything up. The difficulties are “perfectly genuine”; her trick was to invite people who really have them.
      - text: 'It emphasizes that Mrs. Hadley has worked hard to anticipate complications that might otherwise have spoiled her plan.'
        mistake: |-
          “At some pains” does mean that she worked hard, but her effort went into creating the complications. They carry out her plan instead of threatening it.
      - text: 'It concedes that Mrs. Hadley has practical reasons for setting aside, with some reluctance, a principle she has just stated.'
        mistake: |-
          The first half of the sentence sounds like an excuse for her, but the second half shows she was plotting from the start. Nothing suggests reluctance.
      - text: 'It reveals that the constraints to which Mrs. Hadley appears to be yielding are the means by which she is getting her way.'
        correct: true
    rationale: |-
      Before the underlined sentence, Mrs. Hadley seems forced into each placement. The sentence agrees that the difficulties are real, then adds that she chose her guests so that they would arise. The result, her niece beside Mr. Gallo, is therefore what she intended all along, though she calls it chance.
      In an ironic sentence, the second half often changes the meaning of the first. Choose the answer that covers both halves.

  - id: tsp-004
    difficulty: easy
    topic: mail-order kit houses
    passage: |-
      In the early twentieth century, people in the United States could buy an entire house by mail. A customer began by choosing a design from a catalog and sending in an order. The company then cut the lumber to size, labeled the pieces, and loaded them onto a train along with windows, nails, and paint. Once the shipment arrived, the buyer hauled it to an empty lot and, following a thick instruction book, put the house together, often with help from relatives or a local carpenter.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It describes a way of buying houses and then explains why it became less popular.'
        mistake: |-
          Because the practice belongs to the past, you might expect to hear how it ended. The text stops with the house being assembled and mentions no decline.
      - text: 'It identifies two ways of building houses and then compares their costs.'
        mistake: |-
          Relatives and a carpenter are two sources of help with the same kind of house. The text gives no prices and covers only one building method.
      - text: 'It introduces a company that sold houses and then tells how it was founded.'
        mistake: |-
          “The company” stands for any seller of these houses. No particular business is named, and the events described are those of an order, not a founding.
      - text: 'It introduces a way of buying houses and then outlines the steps involved.'
        correct: true
    rationale: |-
      The first sentence announces the subject: people could buy a house by mail. The rest walks through the process in order, from choosing a design to shipping the parts to putting them together.
      Time words such as “began by,” “then” and “once” are a strong sign that a text is laying out a series of steps.

  - id: tsp-005
    difficulty: hard
    topic: Jacob Lawrence's panels
    passage: |-
      It is tempting to credit the coherence of Jacob Lawrence’s *Migration Series* (1940–41) to its story, which follows African Americans from the rural South to the industrial North across sixty captioned panels. But Lawrence also built in a unity of another kind: rather than finishing the panels one by one, he worked on all sixty together, applying a single color wherever it was needed before moving to the next. <u>Since 1942, the odd-numbered panels have belonged to one museum and the even-numbered panels to another.</u> Either half, seen alone, presents a narrative riddled with gaps, effects appearing without their causes; yet either half strikes the eye, immediately and unmistakably, as a single work.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It identifies a development that the text suggests has undermined the unity Lawrence’s method was meant to achieve.'
        mistake: |-
          Splitting a series sounds damaging, and it does disrupt the story. The unity that came from Lawrence’s method, however, is precisely what survives in either half.
      - text: 'It offers a historical explanation for viewers’ tendency to value the series’ story more highly than its use of color.'
        mistake: |-
          The text does open with the temptation to credit the story, but it never traces that to the split, which makes the story harder to follow.
      - text: 'It introduces a circumstance that allows the contributions of two possible sources of the series’ unity to be told apart.'
        correct: true
      - text: 'It notes a consequence of Lawrence’s decision to compose the series so that each half could be understood without the other.'
        mistake: |-
          Each half looks unified, but its narrative is “riddled with gaps.” Nothing indicates that Lawrence planned for halves or that his method caused the division.
    rationale: |-
      The text names two things that might hold the series together: its story and its shared colors. The underlined fact seems unrelated until you read on. Dividing the panels broke up the story but left the colors alone, and each half still looks like one work. So the split acts as an experiment separating the two.
      When a sentence seems to change the subject, see what the next sentence does with it.

  - id: tsp-006
    difficulty: medium
    topic: Wollemi pine discovery
    passage: |-
      In 1994, a park officer exploring a canyon northwest of Sydney, Australia, came upon a stand of trees belonging to a lineage known mainly from fossils. Fewer than a hundred mature Wollemi pines grow in the wild, and soil on a single visitor’s boots could bring in a deadly disease. Officials have therefore kept the location secret. At the same time, they have made the tree itself easy to obtain: nursery-grown Wollemi pines have been sold around the world, giving collectors little reason to seek out the canyon and ensuring that the species would outlast a disaster there.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To describe how two contrasting measures both serve to protect a rare tree'
        correct: true
      - text: 'To recount how a tree thought to be extinct was found and identified'
        mistake: |-
          The discovery is the most dramatic detail, but it takes up only the first sentence. The remainder concerns what officials did afterward to keep the species safe.
      - text: 'To suggest that sales of a rare tree have weakened efforts to conceal its habitat'
        mistake: |-
          Selling the tree may seem to clash with secrecy, but the text says that sales give collectors “little reason to seek out the canyon.”
      - text: 'To explain why officials replaced one plan for saving a rare tree with another'
        mistake: |-
          There are two strategies, but neither replaced the other. “At the same time” tells you that the secrecy and the sales operate together.
    rationale: |-
      After brief background on the discovery and the danger, the text describes two actions. Officials hide the wild trees, and they spread nursery-grown ones everywhere. These look like opposites, but each helps keep the species safe.
      An opening story often just sets the scene. To find the purpose, notice where the writer spends most of the words and where the text ends up.

  - id: tsp-007
    difficulty: hard
    topic: finger counting
    passage: |-
      Kindergartners who count on their fingers tend to outperform their classmates in arithmetic, but among nine-year-olds the association is reversed, and some educators have concluded that the habit, however useful at first, eventually impedes learning. Psychologist Ioana Munteanu, who tracked one group of children across those years, is unpersuaded. <u>Most of her strongest nine-year-olds had been avid finger counters who dropped the practice unprompted once they no longer needed it, whereas most of those still using their fingers had taken it up unusually late.</u> A survey conducted only at nine, she observes, would classify the method’s greatest beneficiaries as children who do without it.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It reports findings indicating that the reversal the educators cite did not occur among the children Munteanu tracked.'
        mistake: |-
          Munteanu disagrees with the educators, but her data show the same reversal: her strongest nine-year-olds weren’t using their fingers. She disputes only what it means.
      - text: 'It provides evidence that children’s arithmetic tends to improve as a result of their giving up finger counting.'
        mistake: |-
          This reverses cause and effect. The children stopped because “they no longer needed it,” so their skill came first. Seeing quitting as the cure is the educators’ view.
      - text: 'It acknowledges a difference between two groups of children that limits the conclusions Munteanu can draw from her study.'
        mistake: |-
          Two groups are contrasted, but the contrast is Munteanu’s evidence. The research it exposes as limited is a one-time survey, not her own long-term study.
      - text: 'It presents findings showing how the pattern the educators cite could arise even if their interpretation of it is wrong.'
        correct: true
    rationale: |-
      Separate the pattern (nine-year-old finger counters do worse) from the educators’ interpretation (finger counting holds them back). The underlined sentence keeps the pattern but explains it differently: strong students used their fingers early and moved on, while weaker ones started late. The habit could be helping everyone and still produce that result.
      When a researcher is “unpersuaded,” check whether she doubts the facts or only the conclusion drawn from them.

  - id: tsp-008
    difficulty: easy
    topic: astronaut bone loss
    passage: |-
      Bones stay strong by bearing weight. In orbit, where astronauts float instead of standing, the hips and spine have little work to do, and they can lose about one percent of their mineral density each month. Such losses raise the risk of fractures after a mission ends. To limit the damage, crew members on the International Space Station exercise for roughly two hours a day. They run while strapped to a treadmill and push against a machine that imitates the load of heavy weights.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It explains a health problem that astronauts face and then describes how they work to reduce it.'
        correct: true
      - text: 'It describes astronauts’ exercise routine and then warns of the injuries that it can cause.'
        mistake: |-
          The exercise routine comes last, not first, and the risk of fractures comes from floating. Exercise is presented as protection against that risk.
      - text: 'It presents a theory about astronauts’ bones and then reports evidence against it.'
        mistake: |-
          The opening statement, that bones stay strong by bearing weight, is never challenged. What happens to astronauts in orbit actually supports it.
      - text: 'It introduces two machines that astronauts use and then shows which is more effective.'
        mistake: |-
          Two machines do appear, but only in the final sentence, and the text simply lists them without saying that either one works better.
    rationale: |-
      The first three sentences lay out a problem: without weight to bear, astronauts’ bones weaken. “To limit the damage” then turns to the response, which is daily exercise on special equipment.
      Many short texts have a single turning point. Find it, sum up what comes before and after in a word each (here, “problem” and “response”), and match that pair.

  - id: tsp-009
    difficulty: medium
    topic: 'fiction: wedding toast rewritten'
    passage: |-
      The following text is from a short story.
      The first draft of Anil’s toast had eleven jokes about his sister, and he had timed the pauses for laughter. On the train he cut the one about her driving, because it was she who had driven four hours the night he failed his exams. The one about her bossiness went next, for a similar reason. It kept happening: he would pick up a joke and find some kindness stuck to the underside. By the time the train reached the coast, he had three sentences left, none of them funny, and he was not sure he could get through them aloud.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To convey Anil’s growing doubt that his jokes will amuse the wedding guests'
        mistake: |-
          Anil ends up with nothing funny, but he never thinks the jokes would fall flat. He drops them because each recalls something his sister did for him.
      - text: 'To show how revising a speech makes Anil aware of how much he owes his sister'
        correct: true
      - text: 'To portray Anil’s effort to avoid reopening an old disagreement with his sister'
        mistake: |-
          Jokes about driving and bossiness could start a quarrel, but the text mentions none. What Anil remembers from the past is her generosity.
      - text: 'To suggest that Anil has shortened his speech because he dislikes addressing crowds'
        mistake: |-
          His worry about getting through the toast comes from emotion, after the cuts are made. Earlier he was confident enough to time the pauses for laughter.
    rationale: |-
      Look at why each joke is cut. The driving joke reminds Anil that his sister once drove four hours for him, and he keeps finding “some kindness stuck to the underside” of the others. By the end he is too moved to be sure he can speak.
      In fiction, when an action repeats, ask what the repetition reveals. Here, editing the toast uncovers his gratitude.

  - id: tsp-010
    difficulty: hard
    topic: Haudenosaunee wampum
    passage: |-
      Because European colonists adopted wampum beads as currency, the belts that Haudenosaunee diplomats wove from them have often been mistaken for a form of money. Historians who liken the belts to written treaties come considerably closer: a belt’s purple and white design did attest to the terms of an agreement. Still, a signed document is supposed to bind its parties even while lying unread in a drawer. A belt was meant to be brought out at intervals, its message recited by a trained keeper and affirmed anew by both sides. To call it a record is to risk implying that the agreement was finished, when the belt’s function was to keep it in the making.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It describes two interpretations of the belts, identifies a mistaken assumption the two share, and then proposes a view that combines their strengths.'
        mistake: |-
          There are two interpretations, but they fall short for different reasons, and the final view borrows nothing from the idea that the belts were money.
      - text: 'It dismisses one way of characterizing the belts, grants that another has merit, and then draws a distinction that reveals the latter’s limits.'
        correct: true
      - text: 'It corrects a misconception about the belts, introduces a comparison favored by historians, and then details a practice that confirms its accuracy.'
        mistake: |-
          This tracks the text until “Still.” The practice of reciting and reaffirming shows how belts differed from written treaties, so it weakens the historians’ comparison.
      - text: 'It notes an early use of the belts, traces their later adoption in diplomacy, and then explains why they were less binding than written treaties.'
        mistake: |-
          The text moves between interpretations, not periods of history, and it says the belts were mistaken for money. Needing renewal also isn’t presented as being weaker.
    rationale: |-
      Track the writer’s verdicts. The money idea is “mistaken.” The treaty comparison comes “considerably closer.” Then “Still” introduces a difference: a document binds even when ignored, while a belt had to be recited and reaffirmed. That difference shows where even the better comparison misleads.
      “Closer” is partial praise. When a writer says a view is nearly right, expect the rest of the text to explain what it misses.

  - id: tsp-011
    difficulty: medium
    topic: Hannah Höch's photomontage
    passage: |-
      German artist Hannah Höch assembled her photomontages of the 1920s from pictures clipped out of popular magazines. <u>A commercial retoucher combining photographs would match their scale and lighting and paint over the joins, so that readers took the result for a single scene.</u> Höch set oversized heads on tiny bodies, paired eyes that plainly came from different faces, and left her cut edges showing. Her pictures announce that they have been constructed, and in doing so they invite viewers to wonder how much construction lies behind the seamless images in the magazines themselves.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It describes a conventional practice against which Höch’s approach can be understood.'
        correct: true
      - text: 'It outlines a technique that Höch had to master before developing her own style.'
        mistake: |-
          Artists often learn the rules before breaking them, but this text says nothing about Höch’s training. The retoucher is a separate, typical figure.
      - text: 'It explains why some viewers regarded Höch’s pictures as carelessly made.'
        mistake: |-
          Her visible edges might look sloppy beside a retoucher’s work, but the text reports no such criticism and treats those edges as a deliberate choice.
      - text: 'It gives an example of the methods Höch used to make her scenes convincing.'
        mistake: |-
          Matching scale and hiding joins are the retoucher’s methods. Höch did the reverse, because she wanted viewers to notice that her pictures were pieced together.
    rationale: |-
      The underlined sentence tells how photographs were normally combined: matched in scale, with the joins hidden. The next sentence shows Höch doing the opposite on both counts. Knowing the usual practice lets you see what was distinctive about hers and what she was questioning.
      A contrast doesn’t always come with “but” or “however.” Watch for a change of subject, here from “a commercial retoucher” to “Höch.”

  - id: tsp-012
    difficulty: easy
    topic: Byzantine silk monopoly
    passage: |-
      For the rulers of the Byzantine Empire, silk was much more than a beautiful fabric. The finest cloth was woven in workshops that the government controlled, and certain purple silks could not legally be sold to foreigners at all. Because these textiles were nearly impossible to buy, receiving one was a great honor. Emperors took advantage of this fact, awarding silk robes to loyal officials and sending lengths of the cloth to foreign kings whose friendship they wanted.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To describe how Byzantine workers wove and dyed silk'
        mistake: |-
          Workshops and purple cloth are mentioned, but no step of weaving or dyeing is described. The focus is on who controlled the finished fabric.
      - text: 'To explain how Byzantine rulers used silk as a political tool'
        correct: true
      - text: 'To argue that Byzantine laws about selling silk were unfair'
        mistake: |-
          A ban on sales to foreigners may strike you as unfair, but the writer offers no opinion of it and only explains its effect.
      - text: 'To show how Byzantine merchants profited from selling silk abroad'
        mistake: |-
          The silk that goes abroad in this text is a gift from emperors. Merchants never appear, and some silks couldn’t be sold to foreigners at all.
    rationale: |-
      The opening says silk was “much more than a beautiful fabric” to the empire’s rulers. The rest shows what more it was: by keeping the best silk scarce, emperors could use it to reward loyalty and win allies. Those are political uses.
      When a first sentence makes a broad claim and the others support it, that claim usually points to the purpose.

  - id: tsp-013
    difficulty: hard
    topic: 'fiction: twins at separate schools'
    passage: |-
      The following text is from a short story. Twins Mina and Yuna attend different boarding schools.
      The separation had been Mina’s idea, and she was scrupulous in maintaining it. Yuna would certainly take French; Mina accordingly put down for German, and seldom so much as bought a scarf without first establishing that Yuna would have passed it over. It was strenuous, being one’s own person. When Yuna’s first letter mentioned German verbs, Mina was indignant for a whole luxurious afternoon, and had filled two pages on the subject of people who could not bear to be left behind before she thought to turn the letter over. <u>“Which language did you end up with?” ran the postscript. “I keep forgetting to ask.”</u> Mina did not send the pages. She had never in her life been so ill-used.
    stem: |-
      Which choice best describes the function of the underlined portion in the text as a whole?
    choices:
      - text: 'It dispels a suspicion that had pained Mina, leading her to recognize in herself the dependence of which she had accused Yuna.'
        mistake: |-
          The reader sees Mina’s dependence, but Mina doesn’t: she ends up feeling “ill-used,” or mistreated. And the suspicion was a pleasure to her, filling a “luxurious” afternoon.
      - text: 'It compounds an offense that Mina has already detected, suggesting that Yuna is unwilling to admit to having followed her lead.'
        mistake: |-
          Mina does feel worse afterward, but she abandons her accusation by not sending the pages. The postscript shows that Yuna never knew there was a lead to follow.
      - text: 'It deprives Mina of a grievance that had flattered her, implying that Yuna has come by the condition that Mina only labors at.'
        correct: true
      - text: 'It accounts for a coincidence that had misled Mina, revealing that Yuna has been no less intent than she on being different.'
        mistake: |-
          Two twins each dodging French would make a neat story. But someone who keeps “forgetting to ask” isn’t steering by her sister at all; only Mina is doing that.
    rationale: |-
      Mina works at “being one’s own person,” yet she bases every choice on Yuna. Believing that Yuna has copied her is “luxurious” because it makes Yuna the needy one. The postscript shows that Yuna chose German without a thought of Mina. She really is independent, and that hurts more than being copied.
      When good news upsets a character, ask what the bad news had been giving her.

  - id: tsp-014
    difficulty: easy
    topic: school start times
    passage: |-
      If high school began later, would students sleep more, or would they just stay up later? To find out, researcher Farhana Haque asked 150 students to wear wristbands that tracked their sleep. She collected data for one month before their school moved its first class from 7:30 to 8:30 a.m. and for one month afterward. The students’ bedtimes barely changed, but they woke up later. On average, they gained about forty minutes of sleep on each school night.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It proposes a change, lists some objections to it, and then responds to them.'
        mistake: |-
          The writer never recommends a later start. The possibility that students would stay up later is part of a research question, not a list of objections.
      - text: 'It summarizes a finding, points out a flaw in it, and then calls for more research.'
        mistake: |-
          The finding comes at the end of the text instead of the beginning, and nothing is said about weaknesses in the study or further work.
      - text: 'It poses a question, describes a study designed to answer it, and then reports the results.'
        correct: true
      - text: 'It introduces a researcher, explains a device she invented, and then notes its popularity.'
        mistake: |-
          Haque uses wristbands to measure sleep, but the text doesn’t say she invented them. The 150 students wore them because she asked them to.
    rationale: |-
      The first sentence asks whether a later start would lead to more sleep. “To find out” introduces Haque’s study, and the last two sentences give what she found: bedtimes held steady and students slept longer.
      For a three-part answer, point to the sentence or sentences that match each part. If one part has no match, the choice is out.

  - id: tsp-015
    difficulty: medium
    topic: self-healing concrete
    passage: |-
      Hairline cracks let water into concrete, where it can rust the steel bars inside. One remedy is to mix in bacteria that produce limestone, along with a supply of their food, so that cracks are plugged as they form. <u>Concrete, however, is dry and intensely alkaline, and a structure may stand for decades before it needs repair.</u> Engineers therefore select alkali-tolerant species that form spores, dormant cells able to survive for many years without nourishment. The spores awaken only when water seeps in through a crack, which is just when their services are required.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It identifies challenges that account for a choice described later in the text.'
        correct: true
      - text: 'It gives the reasons that engineers abandoned a remedy described earlier in the text.'
        mistake: |-
          “However” signals trouble for the remedy, but engineers don’t give it up. They go on using bacteria and pick kinds that can endure the conditions.
      - text: 'It lists the properties of concrete that cause the damage mentioned in the first sentence.'
        mistake: |-
          Dryness and alkalinity are properties of concrete, but they are raised as threats to the bacteria. The text doesn’t blame them for cracks or rust.
      - text: 'It suggests that concrete is too durable for the proposed repairs to be worthwhile.'
        mistake: |-
          “May stand for decades” could sound like praise for concrete. Its point here is that the bacteria must stay alive a long time before they’re needed.
    rationale: |-
      The underlined sentence names what bacteria in concrete are up against: harsh conditions and a long wait. The next sentence says engineers “therefore” choose species that tolerate alkali and can lie dormant for years. Each feature of that choice answers a difficulty just listed.
      Read the sentence after the underlined one. A word like “therefore” tells you that the underlined sentence supplied a reason.

  - id: tsp-016
    difficulty: hard
    topic: joking kinship in Mali
    passage: |-
      In Mali, strangers who learn that their family names are linked by *sanankuya*, or joking kinship, may at once begin trading ritual insults, at which neither is permitted to take offense. Observers have often credited the custom with keeping peace among the country’s many groups, noting how seldom linked groups feud. But such bonds are commonly said to commemorate ancestral alliances, and a pairing that soured would presumably have lapsed, leaving no trace for observers to count. The harmony of the surviving pairs might thus be a condition of the joking as much as its product. None of this shows that the custom is inert, only that its power is better gauged by watching what happens when someone invokes it in mid-quarrel.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It presents a claim about a custom’s effect, explains why the evidence cited for that claim is inconclusive, and then indicates a better test.'
        correct: true
      - text: 'It presents a claim about a custom’s effect, argues that the custom actually has no such effect, and then proposes a different function for it.'
        mistake: |-
          The writer doubts the evidence but expressly denies showing that the custom is “inert,” or without effect. The ending suggests how to measure the same function, peacekeeping.
      - text: 'It describes a custom’s apparent benefit, cites documented cases in which the custom failed, and then specifies when it is most likely to succeed.'
        mistake: |-
          The soured pairings are hypothetical: they would “presumably” have left “no trace.” And mid-quarrel is where to observe the custom, not where it is said to work best.
      - text: 'It describes a custom’s apparent benefit, weighs two accounts of how the custom originated, and then recommends a way of deciding between them.'
        mistake: |-
          Only one origin, ancestral alliances, is mentioned. The open question is whether the joking produces harmony today, and the closing recommendation addresses that question.
    rationale: |-
      Observers claim that joking kinship keeps the peace because linked groups rarely feud. The writer replies that friendly groups may be the only ones that formed and kept such links, so the lack of feuds proves little. The last sentence stops short of rejecting the claim and says how it could be “better gauged.”
      Saying that evidence fails to prove a claim is different from saying that the claim is false.

  - id: tsp-017
    difficulty: easy
    topic: 'poem: father''s workbench'
    passage: |-
      The following text is from a poem.
      > My father never was a man for speeches.
      > He kept his bench beneath the cellar stair,
      > and there, when we had gone to bed, he carried
      > whatever we had broken through the day.
      > <u>The kite, the music box, the wobbling stool,</u>
      > <u>the doll whose arm I’d cried about till dark</u>
      > would all be waiting, mended, by our plates.
      > He’d pass the toast and never say a word.
      > I thought for years he had not much to tell us.
      > I know now he was telling us each night.
    stem: |-
      Which choice best describes the function of the underlined portion in the text as a whole?
    choices:
      - text: 'It gives examples of things the father repaired to show his love.'
        correct: true
      - text: 'It lists gifts that the father bought to surprise his children.'
        mistake: |-
          The objects do appear by the children’s plates like presents, but they aren’t new. They are the family’s own broken things, returned “mended.”
      - text: 'It identifies projects that the father taught the speaker to complete.'
        mistake: |-
          A workbench might suggest lessons, but the father works alone, after the children have gone to bed. The speaker takes no part in the repairs.
      - text: 'It names damaged objects that the father scolded his children about.'
        mistake: |-
          The children did break these things, but no scolding follows. At breakfast their father would “pass the toast and never say a word.”
    rationale: |-
      Just before the underlined lines, the father carries off “whatever we had broken.” The lines name some of those things, which come back “mended.” The ending explains why they matter: fixing them was this quiet man’s way of “telling” his children that he loved them.
      A list usually illustrates a more general phrase nearby, so look for that phrase first.

  - id: tsp-018
    difficulty: hard
    topic: manatee warm-water refuges
    passage: |-
      Florida manatees cannot long survive in water colder than about 20°C, and with many of the springs that once sheltered them dammed or diminished, more than half now winter in the heated discharge of power plants. The arrangement is often counted a happy accident, and it has likely aided the population’s growth. But calves learn refuges from their mothers and return to them faithfully, sometimes lingering at an outfall even after it has gone cold. Each successful winter thus attaches more animals to facilities that will eventually be retired. Restoring the springs is necessary, but a plan that merely tallies available warm water, as though manatees will go wherever it is, overlooks what the intervening decades have taught them.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To dispute the view that heated discharge from power plants has contributed to the growth of the manatee population'
        mistake: |-
          The writer does complicate the “happy accident” view but agrees that the discharge “has likely aided the population’s growth.” The worry is about the future.
      - text: 'To argue that a benefit to manatees has fostered a vulnerability that supplying other habitat may not by itself remove'
        correct: true
      - text: 'To contend that efforts to restore natural springs are misguided because manatees have come to prefer artificial refuges'
        mistake: |-
          This pushes the last sentence too far. The writer calls restoring the springs “necessary” and objects only to assuming that it will be enough.
      - text: 'To warn that the retirement of power plants will leave Florida with too little warm water to sustain its manatees'
        mistake: |-
          The closures are a concern, but the amount of warm water isn’t the writer’s point. Even with plenty available, manatees may keep returning to sites gone cold.
    rationale: |-
      The text grants that power plants have helped manatees, then turns on “But.” Because the animals learn their refuges and stay loyal to them, that help ties them to plants that will close. The last sentence adds that restored springs are “necessary” yet may not suffice, since manatees might not go there.
      The right answer keeps both of the writer’s concessions: the plants did help, and the springs do matter.

  - id: tsp-019
    difficulty: medium
    topic: stained glass conservation
    passage: |-
      When a pane in a medieval window cracked, repairers of earlier centuries typically joined the pieces with a strip of lead. After many such repairs, a painted face could all but vanish behind a web of dark lines. Modern adhesives allow conservators to remove these strips and rejoin the glass almost invisibly, but doing so is not an obvious good. The added leads are themselves evidence of how generations cared for a window, and once taken out, that evidence is gone. Conservators must decide, pane by pane, how much of an object’s history to give up for a clearer view of its design.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To criticize earlier repairers for obscuring the designs of medieval windows'
        mistake: |-
          The old repairs did hide painted faces, but the writer assigns no blame and even values them as evidence of how people “cared for a window.”
      - text: 'To explain a trade-off involved in restoring medieval windows'
        correct: true
      - text: 'To urge conservators to leave old repairs to medieval windows in place'
        mistake: |-
          The writer gives a reason to keep the lead strips but also a reason to remove them, and leaves the decision to be made “pane by pane.”
      - text: 'To question whether modern adhesives can safely hold medieval glass'
        mistake: |-
          “Not an obvious good” expresses doubt, but not about whether the glue works. The concern is the history lost when the lead strips come out.
    rationale: |-
      The text gives a gain from removing old lead strips (you can see the design again) and a loss (evidence of the window’s past disappears). It ends by saying conservators must weigh one against the other, without choosing for them. That is explaining a trade-off.
      Check the verb in each choice. “Criticize” and “urge” need a writer who takes a side.

  - id: tsp-020
    difficulty: hard
    topic: sphagnum peat formation
    passage: |-
      Peat accumulates where plant matter is produced faster than it decays, and in northern bogs the slowness of decay is usually put down to the setting: cold, waterlogged, and starved of oxygen. On that account, *Sphagnum* moss dominates peat simply because it dominates the vegetation of such places. <u>Yet sedge leaves buried beside dead *Sphagnum*, at the same depth in the same bog, typically lose mass much faster than the moss does.</u> The moss’s cell walls, it turns out, contain compounds that resist and even inhibit microbes. Nor is the setting wholly a given: by holding many times its weight in water, *Sphagnum* helps maintain the very saturation to which its preservation is ascribed.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It presents a comparison showing that cold, waterlogged conditions do little to slow the decay of plant matter.'
        mistake: |-
          Both plants were in the same conditions, so the comparison can’t show how much those conditions slow decay. It shows only that something else matters too.
      - text: 'It provides evidence for the claim that the moss helps create the conditions under which it is preserved.'
        mistake: |-
          The text does make this claim, but as a separate point introduced by “Nor.” Its support is the moss’s ability to hold water, not the sedge comparison.
      - text: 'It describes an observation that explains why the moss outnumbers sedges in the living vegetation of bogs.'
        mistake: |-
          The observation concerns dead, buried material. It helps explain why the moss is plentiful in peat but says nothing about which plant grows more successfully.
      - text: 'It reports a difference that the usual account leaves unexplained, pointing to a factor that the account omits.'
        correct: true
    rationale: |-
      The usual account credits slow decay to the setting alone, so two plants in the same spot should decay alike. The underlined sentence says they don’t. Since the setting is identical, the cause must lie in the plants, and the next sentence names it: compounds in the moss’s cell walls.
      When a comparison holds one factor constant, it reveals a second factor without proving that the first is unimportant.

  - id: tsp-021
    difficulty: easy
    topic: Pessoa's heteronyms
    passage: |-
      Plenty of authors have used a pen name, but Portuguese poet Fernando Pessoa went much further. He invented whole writers, which he called heteronyms, giving each a life story and a style of his own. One of them, Alberto Caeiro, was a country dweller with little schooling who wrote plain verses about nature. Another, Ricardo Reis, was a doctor who composed calm, formal odes. A third, the naval engineer Álvaro de Campos, poured out long, excited poems about machines and city life.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It introduces a poet and then describes three authors who were his teachers.'
        mistake: |-
          The three men have names and professions, so they can seem like real people in Pessoa’s life. The second sentence says that he invented them.
      - text: 'It summarizes a poet’s early life and then traces the growth of his fame.'
        mistake: |-
          The details about schooling and careers belong to the imaginary writers. The text tells you nothing about Pessoa’s own youth or his reputation.
      - text: 'It describes a poet’s unusual practice and then gives examples of it.'
        correct: true
      - text: 'It lists a poet’s different styles and then argues that one is the best.'
        mistake: |-
          Three styles are described, but the text ends as soon as it has presented the third. It never ranks them or picks a favorite.
    rationale: |-
      The first two sentences explain what set Pessoa apart: he made up entire writers, each with a biography and a style. The next three sentences each present one of those invented writers.
      The words “One of them,” “Another” and “A third” are your clue. They show a general statement being followed by specific examples.

  - id: tsp-022
    difficulty: medium
    topic: Grand Canal grain
    passage: |-
      China’s Grand Canal is usually celebrated for its length, some 1,800 kilometers. But its significance owes more to its direction. The country’s great rivers run from west to east, whereas its rulers often needed to move grain from south to north: the richest rice lands lay near the Yangtze River, far from the capitals and frontier armies that had to be fed. Hauling grain that distance by cart was ruinously expensive, and sea voyages risked storms and pirates. By cutting across the rivers and linking them, the canal supplied the route that nature had left out.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To challenge a widely accepted estimate of the Grand Canal’s length'
        mistake: |-
          “But” does push back on the opening sentence, though not on the measurement. The writer accepts the length and says that something else matters more.
      - text: 'To compare the costs of shipping grain by land, by sea, and by the Grand Canal'
        mistake: |-
          Carts and ships get one sentence, which serves to show why a canal was needed. No cost is given for the sea route or the canal.
      - text: 'To describe how the Grand Canal’s builders overcame the obstacles posed by rivers'
        mistake: |-
          The canal is said to cut across rivers, but the text gives no account of its construction. It is about why the route mattered.
      - text: 'To explain how the Grand Canal met a need that China’s natural waterways did not'
        correct: true
    rationale: |-
      The key claim is that the canal’s importance comes from “its direction.” Rivers ran west to east, grain had to travel south to north, and the alternatives were poor. The canal provided “the route that nature had left out.”
      When a text opens with what is “usually” said and then turns, its purpose lies after the turn, and the final sentence often restates it.

  - id: tsp-023
    difficulty: hard
    topic: 'poem: laundry in wind'
    passage: |-
      The following text is from a poem.
      > All morning on the line my shirt has strained
      > toward the hills, and I, who have a lease,
      > have thought: but for two pegs, what roads we’d see!
      > At noon a gust obliged him. There he lies
      > among the nettles, gestureless, a rag,
      > while all his tethered brothers swell and soar.
      > So: it’s the peg that gives the wind its grip.
      > <u>How prompt that was, and what a fit. You’d think</u>
      > <u>I’d had it pressed and folded in a drawer</u>
      > <u>against the day some hill should send for me.</u>
      > It may hold, even so. I only wish
      > I had it from a man who’d tried the roads,
      > or one who could afford to find it false.
    stem: |-
      Which choice best describes the function of the underlined portion in the text as a whole?
    choices:
      - text: 'It takes the ease with which a conclusion arrived as a sign that the event has confirmed a truth the speaker had long sensed.'
        mistake: |-
          The conclusion does seem to have been stored away already, but that counts against it. “It may hold, even so” shows that these lines weakened the speaker’s confidence.
      - text: 'It treats the aptness of a conclusion as grounds for suspecting that it owes less to the event than to the speaker’s need of it.'
        correct: true
      - text: 'It mocks the neatness of a conclusion in order to suggest that what is true of the shirt cannot be true of the speaker’s own life.'
        mistake: |-
          The tone is mocking, but the lesson isn’t ruled out for people: it “may hold.” What the speaker distrusts is the motive of the person who drew it.
      - text: 'It marks the speaker’s decision to preserve a conclusion drawn from the event as a safeguard against some future temptation to leave.'
        mistake: |-
          “Against the day” does mean in preparation for it, but “I’d had it” looks backward. The lesson seems to have been prepared before the shirt ever fell.
    rationale: |-
      The fallen shirt seems to teach that ties are what let us soar, a handy lesson for someone with a lease. The underlined lines notice that it came suspiciously fast, like an excuse kept ready for staying home. The ending agrees: the lesson may be true, but this speaker can’t “afford to find it false.”
      Doubting your reasons for believing something is different from deciding that it is untrue.

  - id: tsp-024
    difficulty: medium
    topic: Pilobolus spore launch
    passage: |-
      The fungus *Pilobolus* grows on the dung of grazing animals, and to reach a fresh supply, its spores must be eaten and pass through another grazer’s gut. <u>Cattle and horses, however, generally avoid feeding on grass near their own droppings.</u> Each *Pilobolus* stalk, though only about a centimeter tall, swells with fluid until it bursts, firing a sticky packet of spores as far as two meters. The stalk even bends toward the light beforehand, aiming its shot at open sky so that the packet clears nearby obstacles and lands on clean pasture.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It casts doubt on the preceding claim about how the fungus reaches new sources of food.'
        mistake: |-
          “However” introduces a difficulty for the fungus, not a correction of the writer’s claim. The spores really must be eaten, which is why the difficulty matters.
      - text: 'It describes a habit that grazers developed as a defense against the fungus’s spores.'
        mistake: |-
          The sentence does describe a habit, but the text gives no reason for it and never suggests that the spores harm the animals.
      - text: 'It notes an obstacle that makes clear the usefulness of the ability described next.'
        correct: true
      - text: 'It explains why the fungus is more common near some grazers than near others.'
        mistake: |-
          Cattle and horses are named as typical grazers that behave alike. They aren’t contrasted with other animals, and the fungus’s abundance isn’t discussed.
    rationale: |-
      The spores need to be eaten, but the underlined sentence says that animals won’t graze where the fungus grows. That creates a problem. The rest of the text describes the solution: the fungus shoots its spores out to “clean pasture.”
      Try reading the text without the underlined sentence. You would know that the fungus fires its spores but not why it needs to.

  - id: tsp-025
    difficulty: easy
    topic: Dutch disease
    passage: |-
      Economists use the term “Dutch disease” for the harm that a boom in natural resources can do to a country’s other industries. The name comes from the Netherlands, where a huge natural gas field was discovered in 1959. As the country sold gas abroad, its currency rose in value. That made Dutch factory goods more expensive for foreign customers, who began buying elsewhere. While the gas industry prospered, manufacturers struggled and many factory workers lost their jobs.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It identifies an economic problem and then recommends a way to prevent it.'
        mistake: |-
          A problem is identified, and you might expect a cure for a “disease” to follow. But the text ends with lost jobs and offers no advice.
      - text: 'It describes one country’s economy and then contrasts it with another’s.'
        mistake: |-
          The Netherlands is the only country discussed. The contrast in the last sentence is between two of its industries, gas and manufacturing.
      - text: 'It defines an economic term and then describes the case that inspired it.'
        correct: true
      - text: 'It introduces an economic term and then explains why experts stopped using it.'
        mistake: |-
          The events are decades old, but the term hasn’t been dropped. The opening words, “Economists use,” tell you that it is still current.
    rationale: |-
      The first sentence tells you what “Dutch disease” means. The second begins “The name comes from,” and the rest recounts what happened in the Netherlands after gas was found there. So the text moves from a definition to the events behind the term.
      Several choices may describe the opening correctly. The second half of each choice is usually where you can tell them apart.
